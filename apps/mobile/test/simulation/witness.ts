import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
export const hundredths = (value) => Math.round(value * 100);

/** A session's work in the form that is compared: by item, with each photo as its hash. */
export const workOf = (entries) =>
  Object.fromEntries(
    entries.map(({ budgetItemId, mode, value, note, photos }) => [
      budgetItemId,
      { mode, value, note, photos: photos.map((photo) => photo.sha256).sort() },
    ]),
  );

const UNSENT = `
  select s.id, s.status, s.duplicated_from as origin, (
    select json_group_array(json_object(
      'budgetItemId', e.budget_item_id, 'mode', e.mode, 'value', e.value, 'note', e.note,
      'paths', (select json_group_array(local_path) from photos where entry_id = e.id)))
    from entries e where e.session_id = s.id) as entries
  from sessions s where s.status in ('draft', 'ready', 'sending') order by s.rowid`;

/** What must remain to be sent when an earlier version was reviewed: all that it did not claim or show. */
function assertRemainder(work, reviewed, wasRejected, remainder) {
  if (wasRejected) return assert.deepEqual(remainder, work, 'A rejected version took work with it');
  for (const itemId of new Set([...Object.keys(work), ...Object.keys(remainder)])) {
    const [now, earlier, rest] = [work, reviewed, remainder].map(
      (of) => of[itemId] ?? { value: 0, photos: [] },
    );
    const increase = hundredths(now.value) - hundredths(earlier.value);
    const claim = now.mode === 'units' ? increase : hundredths(now.value);
    assert.equal(hundredths(rest.value), increase > 0 ? claim : 0, 'Edited work was lost or doubled');
    const newPhotos = now.photos.filter((hash) => !earlier.photos.includes(hash));
    assert.deepEqual(rest.photos, newPhotos, 'A later photo was lost or doubled');
  }
}

/**
 * Remembers a phone's work as its user last left it, apart from the app. Only the user's own edits may
 * change it. Anything else must keep it as it is or hand it whole to the server.
 */
export function witnessOf(phone, readStored) {
  const selectUnsent = phone.sqlite.prepare(UNSENT);
  const selectStatus = phone.sqlite.prepare('select status from sessions where id = ?').pluck();
  const photoAt = (path) => ({ sha256: phone.disk.has(path) ? sha256(phone.disk.get(path)) : 'no file' });
  const finishedVersions = new Map();
  const wasFinishedAs = (id, work) => finishedVersions.get(id)?.some((old) => isDeepStrictEqual(old, work));

  function look() {
    const unsent = selectUnsent.all().map(({ entries, ...session }) => {
      const whole = JSON.parse(entries).map((entry) => ({ ...entry, photos: entry.paths.map(photoAt) }));
      return { ...session, work: workOf(whole) };
    });
    return new Map(unsent.map((session) => [session.id, session]));
  }

  const witness: any = {
    wasFinishedAs,
    unsent: new Map(),
    /** What the server must hold. */
    delivered: new Map(),
    /** What the user gave up. The server may hold a version of it, if a reply was lost. */
    discarded: new Set(),
    splits: 0,

    /** After an edit by the user. */
    learn(seen = look()) {
      witness.unsent = seen;
      for (const { id, status, work } of seen.values()) {
        if (status === 'draft' || wasFinishedAs(id, work)) continue;
        finishedVersions.set(id, [...(finishedVersions.get(id) ?? []), work]);
      }
    },

    /** After anything else. */
    async audit() {
      const seen = look();
      const arrivals = new Set([...seen.values()].filter(({ id }) => !witness.unsent.has(id)));
      for (const { id, status, work } of witness.unsent.values()) {
        if (seen.has(id)) {
          assert.deepEqual(seen.get(id).work, work, 'Unsent work changed by itself');
          continue;
        }
        assert.notEqual(status, 'draft', 'A draft vanished');
        const stored = await readStored(id);
        assert.ok(stored, `Session ${id} left the phone, and the server does not have it`);
        const storedWork = workOf(stored.entries);
        witness.delivered.set(id, storedWork);
        if (isDeepStrictEqual(storedWork, work)) continue;

        assert.ok(stored.status !== 'sent' && wasFinishedAs(id, storedWork), `Session ${id} arrived changed`);
        const remainder = [...arrivals].find(({ origin }) => origin === id);
        assertRemainder(work, storedWork, selectStatus.get(id) === 'rejected', remainder?.work ?? {});
        arrivals.delete(remainder);
        witness.splits++;
      }
      assert.deepEqual([...arrivals], [], 'Work appeared that no one captured');
      witness.learn(seen);
    },
  };
  return witness;
}
