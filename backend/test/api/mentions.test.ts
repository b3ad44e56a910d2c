import { describe, expect, test } from 'vitest';
import { askToErase, asSuggested, everyRow, shown } from '../support/erasing';
import { newFleet } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();

async function fleetWith(displayName, otherName = 'Other') {
  const fleet = await newFleet(server);
  await fleet.d1.patch('/me', { displayName });
  await fleet.d2.patch('/me', { displayName: otherName });
  const readAll = (records) => Promise.all(records.map(({ path }) => fleet.admin.get(path)));
  return { ...fleet, readAll, ...(await askToErase(fleet.admin, fleet.d1)) };
}

describe('an erasure leaves alone', () => {
  test.each(['Max', 'a', '130'])(
    'policies, numbers, links, addresses and others’ reports, for a driver named %s',
    async (name) => {
      const { manager, d2, policy, document, fine, incident, readAll, complete } = await fleetWith(name);
      const workshop = await manager.post('/workshops', { name: `${name} Motors`, address: `${name} Street 130 a` });
      const records = [
        await policy({ title: 'Max speed is 130', bodyMd: 'Max speed is 130 on a motorway' }),
        await document({ number: `P ${name} 7` }),
        await fine({ driverId: d2.id, paymentUrl: `https://pay.example.com/${name}/130` }),
        await incident({ description: 'Max load was 130 kg in a trailer' }, d2),
        { path: `/workshops/${workshop.id}` },
      ];
      const before = await readAll(records);
      await complete(asSuggested);
      expect(await readAll(records)).toEqual(before);
    },
  );

  test('the workshop, street, offence and links of a driver whose surname is a make of car', async () => {
    const { manager, visit, fine, incident, readAll, complete } = await fleetWith('Ida Ford');
    const offence = { violation: 'Ford parked', location: 'Ford Lane', paymentUrl: 'https://pay.example.com/Ford' };
    const records = [
      await visit(undefined, { workshop: 'Ford Centre' }, { description: 'Ford saw www.example.com/Ford' }),
      await fine(offence),
      await incident({ locationText: 'Ford Lane', otherParty: 'A blue Ford' }),
    ];
    await manager.post(`${records[1].path}/mark-paid`);
    await complete(asSuggested);
    expect(await readAll(records)).toMatchObject([
      { workshop: 'Ford Centre', description: 'Deleted user saw www.example.com/Ford' },
      offence,
      { locationText: 'Ford Lane', otherParty: 'A blue Ford' },
    ]);
    expect((await manager.list('/expenses'))[0].note).toMatch(/^Ford parked/);
  });

  test.each([
    ['Ann Lee', 'Ann Lee'],
    ['Ann Lee', 'Ann Leeson'],
    ['Ann', 'Ann Lee'],
  ])('the reports and notices of another member, when %s goes and %s stays', async (name, other) => {
    const { manager, d2, incident, mentions, complete } = await fleetWith(name, other);
    const { path, description } = await incident({ description: `I, ${other}, hit a post` }, d2);
    await d2.post(`/threads/${d2.id}/messages`, { text: 'Sorry about that' });
    const notices = await manager.notices();
    expect(notices).toHaveLength(2);
    expect((await mentions()).filter(asSuggested)).toEqual([]);
    await complete(asSuggested);
    expect([(await manager.get(path)).description, await manager.notices()]).toEqual([description, notices]);
  });
});

describe('the preview', () => {
  test.each([
    ["Una O'Brien", 'Ask Una O’Brien', 'Ask [Una O’Brien] (ticked)'],
    ['Νίκος Παππάς', 'ΝΙΚΟΣ ΠΑΠΠΑΣ', '[ΝΙΚΟΣ ΠΑΠΠΑΣ] (ticked)'],
    ['İsmail Çelik', 'İSMAİL ÇELİK', '[İSMAİL ÇELİK] (ticked)'],
    ['Işık', 'sor ışık', 'sor [ışık] (unticked)'],
    ['山田 太郎', '山田太郎です', '[山田太郎]です (ticked)'],
    ['김민수', '김민수가 운전했다', '[김민수]가 운전했다 (unticked)'],
    ['أحمد', 'أنا وأحمد', 'أنا [وأحمد] (unticked)'],
    ['Иван Петров', 'Отдал Петрову', 'Отдал [Петрову] (unticked)'],
    ['Anna Roth', 'Annas Auto', '[Annas] Auto (unticked)'],
  ])('finds %s in “%s”', async (name, description, expected) => {
    const { d2, incident, mentions, readAll, complete } = await fleetWith(name);
    const record = await incident({ description }, d2);
    expect((await mentions()).map(shown)).toEqual([expected]);
    await complete(() => true);
    expect(await readAll([record])).toMatchObject([
      { description: expected.replace(/\[.*\]/, 'Deleted user').replace(/ \(\w+\)$/, '') },
    ]);
  });

  test('is never certain of a name with an ending, even in their own report', async () => {
    const { incident, mentions } = await fleetWith('Mark Roth');
    await incident({ description: 'Marks on the door' });
    expect((await mentions()).map(shown)).toEqual(['[Marks] on the door (unticked)']);
  });

  test('is certain only of the e-mail, and of the name and phone in their own records', async () => {
    const { d1, d2, incident, mentions, readAll, complete } = await fleetWith('Mark van Test', 'Mark Other');
    await d1.patch('/me', { phone: '0171 555 0199' });
    const records = [
      await incident({ description: 'Mark left a mark at the Market' }),
      await incident({ description: 'Van hit. Mark Other saw Mark van Test' }),
      await incident({ description: 'Call +49 (0)171 5550199, not 10171 555 0199' }),
      await incident({ description: 'Test saw mark van test, 0171/5550199' }, d2),
      await incident({ description: `${d1.email.toUpperCase()}.` }, d2),
      await incident({ description: `x.${d1.email}` }, d2),
    ];
    const before = await readAll(records);
    expect((await mentions()).map(shown).sort()).toEqual(
      [
        '[Mark] left a mark at the Market (certain)',
        'Mark left a [mark] at the Market (unticked)',
        'Van hit. [Mark] Other saw Mark van Test (unticked)',
        'Van hit. Mark Other saw [Mark van Test] (certain)',
        'Call [+49 (0)171 5550199], not 10171 555 0199 (certain)',
        '[Test] saw mark van test, 0171/5550199 (unticked)',
        'Test saw [mark van test], 0171/5550199 (ticked)',
        'Test saw mark van test, [0171/5550199] (unticked)',
        `[${d1.email.toUpperCase()}]. (certain)`,
      ].sort(),
    );
    expect(await readAll(records)).toEqual(before);

    expect(await complete(({ words }) => words === 'Test')).toMatchObject({ status: 'done', needsReview: false });
    expect((await readAll(records)).map(({ description }) => description)).toEqual([
      'Deleted user left a mark at the Market',
      'Van hit. Mark Other saw Deleted user',
      'Call Deleted user, not 10171 555 0199',
      'Deleted user saw mark van test, 0171/5550199',
      'Deleted user.',
      `x.${d1.email}`,
    ]);
  });

  test('finds a former name in an expense, a plan and a co-driver’s request', async () => {
    const { d1, d2, expense, plan, request, mentions, complete } = await fleetWith('Ilse Brandauer');
    await d1.patch('/me', { phone: '+49 171 555 0142' });
    await expense({ note: 'For Ilse Brandauer' });
    await plan({ name: 'Brandauer tyres' });
    await request({ description: 'Ilse heard a noise' }, d2);
    await request({ description: 'Brandauer, 0171 5550142' });
    await d1.patch('/me', { displayName: 'Nobody', phone: null });
    expect((await mentions()).map((each) => `${each.where}: ${shown(each)}`)).toEqual([
      'Request #2: [Brandauer], 0171 5550142 (certain)',
      'Request #2: Brandauer, [0171 5550142] (certain)',
      'Expense, AB 123 C: For [Ilse Brandauer] (ticked)',
      'Request #1: [Ilse] heard a noise (unticked)',
      'Plan, AB 123 C: [Brandauer] tyres (unticked)',
    ]);
    await complete(() => true);
    expect(await everyRow(server)).not.toMatch(/Ilse|Brandauer|555 ?0142/);
  });

  test('finds a name in a script without capitals or spaces', async () => {
    const { expense, mentions } = await fleetWith('王伟');
    await expense({ note: '付给王伟的油费 😀' });
    expect((await mentions()).map(shown)).toEqual(['付给[王伟]的油费 😀 (unticked)']);
  });

  test('decides nothing about a text that was written or edited after it', async () => {
    const { admin, expense, path, mentions } = await fleetWith('Ann Lee');
    const edited = await expense({ note: 'Ann Lee paid' });
    const strike = (await mentions()).map(({ id }) => id);
    await admin.patch(edited.path, { note: 'Tom Fry paid Ann Lee' });
    expect((await admin.post(`${path}/complete`, { strike })).needsReview).toBe(true);
    expect((await mentions()).map(shown)).toEqual(['Tom Fry paid [Ann Lee] (ticked)']);
  });

  test('comes in rounds when there are very many', async () => {
    const { admin, d2, incident, path, complete } = await fleetWith('Max');
    await incident({ description: 'Max, '.repeat(203) }, d2);
    expect(await admin.get(`${path}/mentions`)).toMatchObject({ items: { length: 200 }, more: 3 });
    expect((await complete(() => true)).needsReview).toBe(true);
    expect(await admin.get(`${path}/mentions`)).toMatchObject({ items: { length: 3 }, more: 0 });
  });
});

describe('a mention that waits', () => {
  test('follows its words through an edit, and goes with them', async () => {
    const { admin, expense, mentions, complete } = await fleetWith('Ann Lee');
    const [moved, gone] = [await expense({ note: 'For Ann Lee' }), await expense({ note: 'Ask Ann Lee' })];
    await complete();
    await admin.patch(moved.path, { note: 'Tom Fry bought it for Ann Lee' });
    await admin.patch(gone.path, { note: 'Ask Tom Fry' });
    expect((await mentions()).map(shown)).toEqual(['Tom Fry bought it for [Ann Lee] (ticked)']);
    expect((await complete(asSuggested)).needsReview).toBe(false);
    expect([(await admin.get(moved.path)).note, (await admin.get(gone.path)).note]).toEqual([
      'Tom Fry bought it for Deleted user',
      'Ask Tom Fry',
    ]);
  });

  test('takes along the notices and the note that quote it, and no others', async () => {
    const { manager, d2, visit, mentions, complete } = await fleetWith('Ysolde Marrow');
    const { path } = await visit(undefined, {}, { vehicleId: (await d2.list('/vehicles'))[0].id, driverId: d2.id });
    await d2.post(`${path}/ask-to-move`, { date: '2027-06-09', note: 'Ysolde has the car' });
    for (const text of ['Ysolde took the key', 'Never mind']) await d2.post(`/threads/${d2.id}/messages`, { text });
    await complete();
    expect(await mentions()).toHaveLength(2);
    await complete(() => true);
    expect((await manager.get(path)).note).toBe('Deleted user has the car');
    expect((await manager.notices('chat')).map(({ body }) => body)).toEqual(['Never mind']);
    expect(await everyRow(server)).not.toContain('Ysolde');
  });
});

test('a notice that still names the person after its record was edited goes with them', async () => {
  const { manager, d2, request, complete } = await fleetWith('Perpetua Gale');
  const { path } = await request({ description: 'Perpetua Gale dented it' }, d2);
  await d2.patch(path, { description: 'It has a dent' });
  await request({ description: 'Wipers too' }, d2);
  await complete();
  expect(await everyRow(server)).not.toContain('Perpetua');
  expect((await manager.notices()).map(({ body }) => body)).toContain('Other: Wipers too');
});
