// Property tests repeat exactly. SEED=n tries other inputs.
require('fast-check').configureGlobal({ seed: Number(process.env.SEED ?? 7411) });
