// A fixed seed makes every property test reproducible.
require('fast-check').configureGlobal({ seed: 20_270_109 });
