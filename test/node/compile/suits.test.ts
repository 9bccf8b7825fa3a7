import { judgeSite } from '../../../scripts/compile/suits';

const yes = { value: 'yes' };
const judge = (site, slopes?, obstacles = []) =>
  judgeSite(
    { stepFree: { extent: 'main' }, features: {}, ...site },
    slopes && { segments: slopes.map((slopePct) => ({ lengthM: 100, slopePct })), obstacles },
  );
const suit = (verdict, traveller) => verdict.suits.find((found) => found.traveller === traveller);

test('with no step-free way it is not barrier-free, and silence suits nobody', () => {
  expect(judge({ stepFree: undefined })).toMatchObject({ barrierFree: false, travellerTypes: [] });
});

test('a gentle step-free way suits wheels without conditions', () => {
  const verdict = judge({ features: { toilet: yes } }, [2, null, -7]);
  expect(verdict).toMatchObject({ cautions: [], travellerTypes: ['wheelchair', 'stroller'] });
  expect(suit(verdict, 'wheelchair')).toMatchObject({ qualifiers: [], reasons: ['stepFree', 'toilet'] });
});

test('an outdoor site with no route says that its slopes are not surveyed', () => {
  expect(suit(judge({ setting: 'outdoor' }), 'wheelchair').qualifiers).toEqual(['unsurveyed']);
});

test('a red slope reaches the badge and asks for a companion', () => {
  const verdict = judge({}, [2, -8.75]);
  expect(verdict.cautions).toEqual(['steep']);
  expect(suit(verdict, 'wheelchair').qualifiers).toEqual(['companion', 'steep']);
});

test('steps or a very steep slope rule wheels out early on, and limit them to a part later', () => {
  expect(judge({}, [25, 2, 2]).travellerTypes).toEqual([]);
  expect(judge({}, [2, 2, 2], [{ kind: 'steps', atM: 20 }]).travellerTypes).toEqual([]);
  expect(suit(judge({}, [2, 2, 25]), 'wheelchair').qualifiers).toContain('partOnly');
  expect(judge({}, [2], [{ kind: 'steps', atM: 20, avoidable: true }]).cautions).toEqual([]);
});

test("the surveyors' own word outranks the rule, with its condition", () => {
  const verdict = judge({ recommended: { wheelchair: 'no', visual: 'companion' } });
  expect(verdict.travellerTypes).toEqual(['visual', 'stroller']);
  expect(suit(verdict, 'visual')).toMatchObject({ qualifiers: ['companion'], reasons: ['recommended'] });
});

test('hearing provision is told apart from not needing sound', () => {
  expect(suit(judge({ support: { hearing: {} } }), 'hearing').reasons).toEqual(['hearingAids']);
  expect(suit(judge({ dependsOnSound: false }), 'hearing').reasons).toEqual(['noSoundNeeded']);
});
