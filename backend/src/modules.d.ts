declare module 'fs-native-extensions' {
  export function tryLock(fd: number): boolean;
}

declare module 'swagger-ui-dist/absolute-path.js' {
  export default function absolutePath(): string;
}
