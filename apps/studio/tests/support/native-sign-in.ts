// The halves of sign-in that only a device has.

/** A test says which token Apple would give. */
export const appleSheet = { idTokenFor: async (_nonce: string) => '' };

export const nativeApple = {
  requestAsync: async ({ nonce }: { nonce: string }) => ({
    user: 'user',
    identityToken: await appleSheet.idTokenFor(nonce),
    authorizationCode: 'code-lotte',
    fullName: { givenName: 'Lotte', familyName: 'Reiniger' },
  }),
};

/** Presses the first button of the provider's page, and gives the address that the browser is then sent to. */
async function allowAt(url: string): Promise<string> {
  const form = (await (await fetch(url)).text()).split('</form>')[0];
  const fields = [...form.matchAll(/name="(\w+)" value='([^']*)'/g)];
  const { headers } = await fetch(/action="(.*?)"/.exec(form)[1], {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: fields.map(([, name, value]) => `${name}=${encodeURIComponent(value)}`).join('&'),
    redirect: 'manual',
  });
  return headers.get('location')!;
}

export const webBrowser = {
  async openAuthSessionAsync(url: string, returnUrl: string) {
    const answer = await allowAt(url);
    return answer.startsWith(returnUrl) ? { type: 'success', url: answer } : { type: 'cancel' };
  },
};
