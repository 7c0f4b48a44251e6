/** Node's own `require`. Yoga and fontkit ship only as ES modules, which Jest's cannot load. */
export const nodeRequire = process.getBuiltinModule("node:module").createRequire(__filename);
