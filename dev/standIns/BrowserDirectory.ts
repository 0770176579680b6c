/** A directory in the Cache API, which survives a reload as the phone's disk does. */
export class BrowserDirectory {
  constructor(private readonly cacheName: string) {}

  async listNames(): Promise<string[]> {
    const requests = await (await caches.open(this.cacheName)).keys();
    return requests.map(({ url }) => url.slice(url.lastIndexOf('/') + 1));
  }

  async readFile(name: string): Promise<File> {
    const response = await caches.match(name, { cacheName: this.cacheName });
    if (!response) {
      throw new Error(`The file "${name}" does not exist`);
    }
    const content = await response.blob();
    return new File([content], name, {
      type: content.type,
      lastModified: Number(response.headers.get('modified-ms')),
    });
  }

  async writeFile(name: string, content: Blob): Promise<void> {
    const headers = { 'modified-ms': String(Date.now()) };
    await (
      await caches.open(this.cacheName)
    ).put(name, new Response(content, { headers }));
  }

  async importFile(sourceUri: string, name: string): Promise<void> {
    await this.writeFile(name, await (await fetch(sourceUri)).blob());
  }

  async removeFile(name: string): Promise<void> {
    await (await caches.open(this.cacheName)).delete(name);
  }
}
