const { configure } = require('@testing-library/react-native');

// The first render of a file loads every screen, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 15_000 });
