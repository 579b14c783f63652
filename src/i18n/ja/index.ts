import { backup } from './backup';
import { bookmarks } from './bookmarks';
import { common } from './common';
import { heatmap } from './heatmap';
import { home } from './home';
import { mock } from './mock';
import { plan } from './plan';
import { progress } from './progress';
import { recovery } from './recovery';
import { settings } from './settings';
import { study } from './study';

export const ja = {
  backup,
  bookmarks,
  common,
  heatmap,
  home,
  mock,
  plan,
  progress,
  recovery,
  settings,
  study,
};
