/** Node's own loader. Jest's cannot run Yoga, which is an ES module. */
export const nodeRequire = process.getBuiltinModule('module').createRequire(__filename);
