interface UploadOptions {
  content?: BlobPart;
  fileName?: string;
  mime?: string;
  fields?: Record<string, string>;
}

/** Calls /files with a session token or an API key. */
export function createFileClient(baseUrl: string, token: string) {
  const headers = { authorization: `Bearer ${token}` };
  return {
    async uploadFile({
      content = 'content',
      fileName = 'photo.jpg',
      mime = 'image/jpeg',
      fields = {},
    }: UploadOptions = {}) {
      const form = new FormData();
      Object.entries(fields).forEach(([name, value]) =>
        form.append(name, value),
      );
      form.append('file', new File([content], fileName, { type: mime }));
      const response = await fetch(`${baseUrl}/files`, {
        method: 'POST',
        headers,
        body: form,
      });
      const body: { storageKey: string; message?: string } =
        await response.json();
      return { status: response.status, ...body };
    },

    downloadFile: (storageKey: string) =>
      fetch(`${baseUrl}/files/${storageKey}`, { headers }),
  };
}
