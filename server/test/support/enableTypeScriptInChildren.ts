// The importer starts its parser with process.execArgv. Setting the loader here, instead of in
// the test runner's configuration, keeps it from slowing the imports of every test file.
process.execArgv.push('--import', 'tsx');
