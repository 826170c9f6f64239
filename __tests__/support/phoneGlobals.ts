// What a phone has and the older command-line Hermes lacks: Expo's TextDecoder, and `at`.
import { TextDecoder } from 'expo/src/winter/TextDecoder';

globalThis.TextDecoder ??= TextDecoder as any;
Array.prototype.at ??= function (this: unknown[], index: number) {
  return this[index < 0 ? this.length + index : index];
};
