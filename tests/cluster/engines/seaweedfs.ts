import { AwsClient } from 'aws4fetch';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { condaProgram } from '../../../bin/launcher/conda-program.mjs';
import { freePort, startEngine, type Engine } from './engine.ts';

const SEAWEEDFS = {
  title: 'SeaweedFS',
  spec: 'seaweedfs=4',
  folder: 'seaweedfs-4',
  program: 'bin/weed',
  advice: 'The cluster tests need SeaweedFS from conda-forge',
};
/** By default it listens on every address, and reports to its makers. */
const PRIVATE = ['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false', '-s3.port.iceberg=0'];
/** Its default keeps a hundredth of the disk free, and plans for volumes of 30 GB. */
const SMALL = ['-master.volumeSizeLimitMB=1024', '-volume.max=64', '-volume.minFreeSpace=200MiB'];

/** An S3 server with one bucket, which takes only signed requests. */
export async function startSeaweedFs(): Promise<Engine> {
  const file = await condaProgram(SEAWEEDFS, process.env);
  const s3Port = await freePort();
  const ports = [`-s3.port=${s3Port}`, `-s3.port.grpc=${await freePort()}`];
  for (const part of ['master', 'volume', 'filer']) {
    ports.push(`-${part}.port=${await freePort()}`, `-${part}.port.grpc=${await freePort()}`);
  }
  const [accessKeyId, secretAccessKey] = ['pegbar', randomUUID()];
  const client = new AwsClient({ accessKeyId, secretAccessKey, service: 's3', retries: 0 });
  const bucket = `http://127.0.0.1:${s3Port}/pegbar`;

  async function probe(): Promise<void> {
    const put = (url: string) =>
      client.fetch(url, {
        method: 'PUT',
        signal: AbortSignal.timeout(5_000),
        body: url === bucket ? null : 'ready',
      });
    await put(bucket);
    const answer = await put(`${bucket}/ready`);
    if (!answer.ok) throw new Error(await answer.text());
  }

  return startEngine(async (folder) => {
    const credentials = [{ accessKey: accessKeyId, secretKey: secretAccessKey }];
    const identities = [{ name: 'pegbar', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
    await writeFile(join(folder, 's3.json'), JSON.stringify({ identities }));
    const sockets = ['filer', 's3'].map((part) => `-${part}.localSocket=${join(folder, `${part}.sock`)}`);
    return {
      file,
      args: [
        '-logtostderr',
        'server',
        `-dir=${folder}`,
        '-s3',
        '-s3.config=s3.json',
        PRIVATE,
        SMALL,
        ports,
        sockets,
      ].flat(),
      options: { env: { HOME: folder, TMPDIR: folder } },
      killSignal: 'SIGKILL',
      probe,
      env: {
        PEGBAR_S3_URL: bucket,
        PEGBAR_S3_ACCESS_KEY_ID: accessKeyId,
        PEGBAR_S3_SECRET_ACCESS_KEY: secretAccessKey,
      },
    };
  });
}
