FROM node:24-bookworm AS pack
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:24-bookworm-slim
RUN apt-get update \
  && apt-get install --yes --no-install-recommends ffmpeg \
  && rm -rf /var/lib/apt/lists/*
RUN --mount=from=pack,source=/tmp,target=/packed \
  npm install --global /packed/pegbar-*.tgz \
  && npm cache clean --force \
  && install -d -o node -g node /data
USER node
ENV PEGBAR_DATA_DIR=/data
VOLUME /data
EXPOSE 4024
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:4024/ready').then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["pegbar"]
CMD ["serve", "--lan"]
