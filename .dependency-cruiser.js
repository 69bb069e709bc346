// ESLint's cycle rule skips type imports, which tie modules together too.
module.exports = {
  forbidden: [
    { name: "no-cycle", severity: "error", from: {}, to: { circular: true } },
  ],
  options: {
    includeOnly: "^(src|dev|scripts|test)/",
    tsConfig: { fileName: "tsconfig.json" },
    tsPreCompilationDeps: true,
  },
};
