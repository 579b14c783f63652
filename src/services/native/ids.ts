// Defines crypto.getRandomValues, which uuid calls and Hermes lacks.
import 'react-native-get-random-values';
import { v4 } from 'uuid';

import type { IdGenerator } from '..';

export const ids: IdGenerator = {
  createUuid: () => v4(),
};
