import { errorReportSender } from './errorReportSender';

it('marks no report as delivered', async () => {
  const report = {
    id: 'report-1',
    installId: 'install-1',
    appVersion: '1.0.0',
    occurredAt: 0,
    operation: 'save',
    message: 'disk is full',
    stack: null,
  };

  expect(await errorReportSender.send([report])).toEqual([]);
});
