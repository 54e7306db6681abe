import fc from 'fast-check';

// A property test must give the same result on every run.
fc.configureGlobal({ seed: 1 });
