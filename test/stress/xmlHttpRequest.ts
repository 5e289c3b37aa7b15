import noop from 'lodash/noop';

/** Implements the part of XMLHttpRequest that src/api/streamFunction.ts uses. Node has none. */
export function createXmlHttpRequestClass(sendRequest: typeof fetch) {
  return class {
    status = 0;
    responseText = '';
    timeout = 0;
    onprogress = noop;
    onload = noop;
    onloadend = noop;
    private method = '';
    private url = '';
    private readonly headers = new Headers();
    private readonly controller = new AbortController();

    open(method: string, url: string): void {
      this.method = method;
      this.url = url;
    }

    setRequestHeader(name: string, value: string): void {
      this.headers.set(name, value);
    }

    abort(): void {
      this.controller.abort();
    }

    send(body: string): void {
      const timer = setTimeout(() => this.abort(), this.timeout);
      this.readResponse(body)
        .then(this.onload, noop)
        .finally(() => {
          clearTimeout(timer);
          this.onloadend();
        });
    }

    private async readResponse(body: string): Promise<void> {
      const { url, method, headers, controller } = this;
      const response = await sendRequest(url, { method, headers, body, signal: controller.signal });
      this.status = response.status;
      for await (const text of response.body?.pipeThrough(new TextDecoderStream()) ?? []) {
        this.responseText += text;
        this.onprogress();
      }
    }
  };
}
