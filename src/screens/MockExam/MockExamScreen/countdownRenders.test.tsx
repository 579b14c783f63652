import { renderRunningMock } from '../../../../test/mockActions';
import { advanceTime } from '../../../../test/renderApp';
import * as appTextModule from '../../../components/atoms/AppText';

afterEach(() => jest.restoreAllMocks());

it('re-renders no text but the countdown on a tick', async () => {
  const renderText = jest.spyOn(appTextModule, 'AppText');
  await renderRunningMock();
  renderText.mockClear();

  await advanceTime(1000);
  await advanceTime(1000);

  expect(renderText.mock.calls.map(([props]) => props.children)).toEqual(['59:59', '59:58']);
});
