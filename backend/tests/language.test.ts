import { withoutDirectionMarks } from '@fundbook/shared';
import { expect, test } from 'vitest';
import { serverForTests } from '../src/testing/server';

const server = serverForTests();
const speaking = (tags) => ({ 'accept-language': tags });
const ARABIC = speaking('ar');
const ENTRY = { kind: 'expense', amount: '12.50', date: '2027-01-05' };

test.each([
  ['ar', 'لم يُعثر على هذا المسار.'],
  ['AR-eg', 'لم يُعثر على هذا المسار.'],
  ['fr-MA, en;q=0.5, ar;q=0.8', 'لم يُعثر على هذا المسار.'],
  ['en-GB, ar;q=0.8', 'This route was not found.'],
  ['ar;q=0', 'This route was not found.'],
  ['*', 'This route was not found.'],
  ['constructor, ;;q=, arn', 'This route was not found.'],
])('Accept-Language: %s changes the message and not the code', async (tags, message) => {
  const { body } = await server.anonymous.get('/nothing', speaking(tags));
  expect(body.error).toEqual({ code: 'not_found', message });
});

test("a schema's messages follow the language, and its digits where they are asked for", async () => {
  const refusal = async (tags) =>
    (await server.anonymous.post('/auth/signup', { password: 'short' }, speaking(tags))).body.error.fields;
  expect(await refusal('ar-EG')).toEqual({ identifier: 'مطلوب', password: 'استخدم 8 أحرف على الأقل' });
  expect(await refusal('ar-u-nu-arab')).toMatchObject({ password: 'استخدم ٨ أحرف على الأقل' });
  expect(await refusal('en-!!-x')).toEqual({ identifier: 'Required', password: 'Use at least 8 characters' });
});

test('requests that the writer refuses together are each answered in their own language', async () => {
  const owner = await server.signUp();
  const fund = await owner.createFund();
  const viewer = await owner.admit(fund, await server.signUp('Bilal'), 'viewer');
  const MESSAGES = {
    en: 'Only the owner and editors can add entries. You are a viewer in this fund.',
    ar: 'إضافة القيود للمالك والمحرّرين فقط. أنت مشاهد في هذا الصندوق.',
  };
  const codes = Array.from({ length: 40 }, (_, index) => (index % 3 ? 'ar' : 'en'));
  const answers = await Promise.all(
    codes.map((code) => viewer.post(`/funds/${fund.id}/entries`, ENTRY, speaking(code))),
  );
  expect(answers.map(({ body }) => body.error.message)).toEqual(codes.map((code) => MESSAGES[code]));
});

test("a fund's categories are in its creator's language, and an export is in its reader's", async () => {
  const owner = await server.signUp('أمينة');
  const { body: fund } = await owner.post(
    '/funds',
    { name: 'البيت', type: 'personal', currency: 'KWD' },
    ARABIC,
  );
  await owner.addEntry(fund, { ...ENTRY, categoryId: await owner.categoryId(fund, 'صيانة'), note: 'Food' });
  await owner.addEntry(fund, ENTRY);
  const file = async (path, headers) => String((await owner.get(`/funds/${fund.id}/${path}`, headers)).body);

  const [heading, row] = (await file('export', speaking('ar-u-nu-arab'))).split('\r\n');
  expect(heading).toMatch(/^\ufeffالتاريخ,[^a-z]+$/i);
  expect(row).toContain('2027-01-05,مصروف,-12.50,KWD,صيانة,,أمينة,,Food');
  expect(await file('export')).toContain('2027-01-05,expense,-12.50,KWD,صيانة');

  const report = await file('reports?format=csv', ARABIC);
  expect(report).toContain('بلا تصنيف,0.00,12.50,-12.50');
  expect(new Set(report.match(/[a-z]+/gi))).toEqual(new Set(['KWD']));
  expect(withoutDirectionMarks(report)).toBe(report);
});
