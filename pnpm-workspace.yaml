packages:
  - apps/*
  - packages/*
  - bench
  - e2e
nodeLinker: hoisted
verifyDepsBeforeRun: install
# The core's tests run against the server, which imports the core's contract.
ignoreWorkspaceCycles: true
allowBuilds:
  esbuild: true
  "@parcel/watcher": false
overrides:
  markdown-it: 15.3.0
patchedDependencies:
  react-native-unistyles: patches/react-native-unistyles.patch
permissions:
  tsdown:
    skills: false
