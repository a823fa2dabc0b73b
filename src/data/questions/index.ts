import type { Question } from '@/src/models/content/question';

import pa1Topic01 from './pa1-01.json';
import pa1Topic02 from './pa1-02.json';
import pa1Topic03 from './pa1-03.json';
import pa1Topic04 from './pa1-04.json';
import pa1Topic05 from './pa1-05.json';
import pa1Topic06 from './pa1-06.json';
import pa1Topic07 from './pa1-07.json';
import pa1Topic08 from './pa1-08.json';
import pa1Topic09 from './pa1-09.json';
import pa1Topic10 from './pa1-10.json';
import pa1Topic11 from './pa1-11.json';
import pa1Topic12 from './pa1-12.json';
import pa1Topic13 from './pa1-13.json';
import pa1Topic14 from './pa1-14.json';
import pa1Topic15 from './pa1-15.json';
import pa6aTopic01 from './pa6a-01.json';
import pa6aTopic02 from './pa6a-02.json';
import pa6aTopic03 from './pa6a-03.json';
import pa6aTopic04 from './pa6a-04.json';
import pa6aTopic05 from './pa6a-05.json';
import pa6aTopic06 from './pa6a-06.json';
import pa6aTopic07 from './pa6a-07.json';
import pa6aTopic08 from './pa6a-08.json';
import pa6aTopic09 from './pa6a-09.json';
import pa6aTopic10 from './pa6a-10.json';
import pa6aTopic11 from './pa6a-11.json';
import pa6aTopic12 from './pa6a-12.json';
import rodentTopic01 from './rodent-01.json';
import rodentTopic02 from './rodent-02.json';
import rodentTopic03 from './rodent-03.json';
import rodentTopic04 from './rodent-04.json';
import rodentTopic05 from './rodent-05.json';
import rodentTopic06 from './rodent-06.json';
import rodentTopic07 from './rodent-07.json';

export const allQuestions: readonly Question[] = [
  ...pa1Topic01,
  ...pa1Topic02,
  ...pa1Topic03,
  ...pa1Topic04,
  ...pa1Topic05,
  ...pa1Topic06,
  ...pa1Topic07,
  ...pa1Topic08,
  ...pa1Topic09,
  ...pa1Topic10,
  ...pa1Topic11,
  ...pa1Topic12,
  ...pa1Topic13,
  ...pa1Topic14,
  ...pa1Topic15,
  ...pa6aTopic01,
  ...pa6aTopic02,
  ...pa6aTopic03,
  ...pa6aTopic04,
  ...pa6aTopic05,
  ...pa6aTopic06,
  ...pa6aTopic07,
  ...pa6aTopic08,
  ...pa6aTopic09,
  ...pa6aTopic10,
  ...pa6aTopic11,
  ...pa6aTopic12,
  ...rodentTopic01,
  ...rodentTopic02,
  ...rodentTopic03,
  ...rodentTopic04,
  ...rodentTopic05,
  ...rodentTopic06,
  ...rodentTopic07,
];
