import noop from 'lodash/noop';
import range from 'lodash/range';

import { NOW } from '../../test/builders';
import { STORAGE_V1_ENTRIES } from '../../test/fixtures';
import { launchDevice, TestDevice } from '../../test/TestDevice';
import { loadData, saveChanges } from './dataThunks';
import { reportError } from './errorThunks';

function getStoredReports(device) {
  return JSON.parse(device.storage.values.get('errorReports'));
}

function getStoredOperations(device) {
  return getStoredReports(device).map(report => report.operation);
}

describe('reportError', () => {
  it('stores a report with the install id and app version', async () => {
    const device = await new TestDevice(STORAGE_V1_ENTRIES).launch();
    await device.dispatch(reportError('render', new TypeError('no card')));
    expect(getStoredReports(device)).toMatchObject([
      {
        installId: 'install-id',
        appVersion: '1.2.3',
        occurredAt: NOW,
        operation: 'render',
        message: 'TypeError: no card',
      },
    ]);
  });

  it('keeps the newest 50 reports across launches', async () => {
    const device = await launchDevice();
    await Promise.all(range(40).map(index => device.dispatch(reportError(`${index}`, 'error'))));
    await device.launch();
    await Promise.all(
      range(40, 60).map(index => device.dispatch(reportError(`${index}`, 'error'))),
    );
    expect(getStoredOperations(device)).toEqual(range(10, 60).map(String));
  });

  it('truncates a message at 2,000 characters', async () => {
    const device = await launchDevice();
    await device.dispatch(reportError('render', 'x'.repeat(100_000)));
    expect(getStoredReports(device)[0].message).toHaveLength(2000);
  });

  it('does not overwrite a damaged queue', async () => {
    const device = await launchDevice();
    device.storage.values.set('errorReports', '[{');
    await device.dispatch(reportError('render', 'error'));
    expect(device.storage.values.get('errorReports')).toBe('[{');
  });

  it('stores the report of a failed save once saving works', async () => {
    const device = new TestDevice();
    device.storage.failsWrites = true;
    await device.launch();
    device.storage.failsWrites = false;
    await device.dispatch(saveChanges());
    expect(getStoredOperations(device)).toEqual(['save']);
  });

  it('stores the report of a failed load once the data has loaded', async () => {
    const device = new TestDevice(STORAGE_V1_ENTRIES);
    device.storage.failsReads = true;
    await device.launch();
    device.storage.failsReads = false;
    await device.dispatch(loadData());
    expect(getStoredOperations(device)).toEqual(['load']);
  });

  it('sends each delivered report once and keeps the others', async () => {
    const device = await launchDevice();
    const deliveredIds = [];
    device.services.errorReportSender.send = async reports => {
      const ids = reports.filter(({ operation }) => operation === 'save').map(({ id }) => id);
      deliveredIds.push(...ids);
      return ids;
    };
    await Promise.all(['save', 'render'].map(name => device.dispatch(reportError(name, 'error'))));
    expect(deliveredIds).toHaveLength(1);
    expect(getStoredOperations(device)).toEqual(['render']);
  });

  it('keeps a report that the sender rejects', async () => {
    const device = await launchDevice();
    device.services.errorReportSender.send = () => Promise.reject(new Error('offline'));
    await device.dispatch(reportError('render', 'error'));
    expect(getStoredOperations(device)).toEqual(['render']);
  });

  it('saves answers while the sender does not respond', async () => {
    const device = await launchDevice();
    device.services.errorReportSender.send = () => new Promise(noop);
    await device.dispatch(reportError('render', 'error'));
    await device.runSession({ kind: 'review' }, 1);
    expect((await device.launch()).progress.recentLogs).toHaveLength(1);
  });
});
