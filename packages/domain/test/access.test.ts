import { describe, expect, it } from 'vitest';
import { may, mayReviewSession, sessionSight } from '../src';

const viewer = { role: 'viewer', canReview: false, isAdmin: false, propertyIds: null };
const capturer = { ...viewer, role: 'capturer' };
const reviewer = { ...viewer, canReview: true };
const admin = { ...viewer, isAdmin: true };
const everyone = [viewer, capturer, reviewer, admin];
const session = { userId: 'ana', propertyId: 'lot12', status: 'sent' };

describe('access', () => {
  it.each([
    ['seeApproved', [true, true, true, true]],
    ['capture', [false, true, false, false]],
    ['seeAllSessions', [false, false, true, true]],
    ['review', [false, false, true, true]],
    ['manage', [false, false, false, true]],
  ])('allows %s to the right roles', (action, allowed) => {
    expect(everyone.map((access) => may(access, action))).toEqual(allowed);
  });

  it("shows another's session only once approved, and then only in part", () => {
    expect(everyone.map((access) => sessionSight(access, 'luis', session))).toEqual([
      'none',
      'none',
      'full',
      'full',
    ]);
    expect(sessionSight(capturer, 'luis', { ...session, status: 'approved' })).toBe('approvedOnly');
    expect(sessionSight(capturer, 'ana', session)).toBe('full');
  });

  it('keeps a limited member to their properties', () => {
    const limited = { ...reviewer, propertyIds: ['lot12'] };
    const sights = ['lot12', 'lot13', null].map((propertyId) =>
      sessionSight(limited, 'luis', { ...session, propertyId }),
    );
    expect(sights).toEqual(['full', 'none', 'none']);
  });

  it('lets no one review their own session unless the project allows it', () => {
    expect(
      [false, true].map((allowSelfReview) => mayReviewSession(admin, 'ana', session, { allowSelfReview })),
    ).toEqual([false, true]);
  });
});
