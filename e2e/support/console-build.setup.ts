import { test } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import path from 'node:path';

test('builds the console for the server to serve', () => {
  test.setTimeout(600_000);
  execFileSync('npm', ['run', 'build', '--workspace', 'console'], {
    cwd: path.resolve(__dirname, '../..'),
  });
});
