import { crashReportingOptions } from './crashReportingOptions';

test('a request breadcrumb loses its query string', () => {
  const data = { method: 'GET', status_code: 200, url: 'https://tilik.example/geo/reverse?lat=-7' };

  expect(crashReportingOptions.beforeBreadcrumb({ type: 'http', data }).data.url).toBe(
    'https://tilik.example/geo/reverse',
  );
});

test('a console breadcrumb is dropped', () => {
  expect(
    crashReportingOptions.beforeBreadcrumb({ category: 'console', message: 'text' }),
  ).toBeNull();
});

test('an event keeps only the path of its page', () => {
  const request = { url: 'https://tilik.example/app/?code=secret', headers: { Referer: 'x' } };

  expect(crashReportingOptions.beforeSend({ request }).request).toEqual({
    url: 'https://tilik.example/app/',
  });
});
