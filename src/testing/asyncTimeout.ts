import { configure } from '@testing-library/react-native';

// The default of one second for `findBy*` and `waitFor` is too short on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });
