/// <reference types="systemjs" />

// SystemJS would remember a failed download, and never again try that part or any that imports it.

interface Hooks {
  instantiate: (url: string, ...rest: unknown[]) => Promise<[imports: string[], ...unknown[]]>;
}

const hooks = System.constructor.prototype as Hooks;
const download = hooks.instantiate.bind(System);

hooks.instantiate = async (url, ...rest) => {
  try {
    const part = await download(url, ...rest);
    // An import that fails now fails this part too.
    await Promise.all(part[0].map((name) => System.import(name, url)));
    return part;
  } catch (error) {
    setTimeout(() => System.delete(url));
    throw error;
  }
};
