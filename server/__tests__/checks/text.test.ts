import { checkText } from '../../src/checks/text';
import { readDataFile } from '../../src/geo/dataFiles';

describe('checkText', () => {
  test('approves missing and empty texts', () => {
    expect(checkText([null, undefined, ''])).toEqual({ verdict: 'approve' });
  });

  test.each([
    'shiitake',
    'Pussy willows',
    'pussy-willow',
    'cockerel',
    'assorted jams',
    'cumin',
    'grapes',
    'rapeseed',
    'prickly pear',
    'Niger seed',
    'sex-link pullets',
    'Gays Mills',
    'Scunthorpe',
    'Dick’s Farm Stand',
    'Fick Farm',
  ])('approves the farm word or name %p', (text) => {
    expect(checkText([text]).verdict).toBe('approve');
  });

  test.each(['Call (802) 455-7175', '$4.55/lb', '4@$5', '$5ea', '455g jars', '717 Route 455'])(
    'approves the numbers in %p',
    (text) => {
      expect(checkText([text]).verdict).toBe('approve');
    },
  );

  test('approves the address of every town and county', () => {
    const { towns, counties } = readDataFile('gazetteer');
    const addresses = [...towns, ...counties].map(
      ([name, regionCode]) => `Near ${name}, ${regionCode}`,
    );

    expect(addresses.filter((address) => checkText([address]).verdict !== 'approve')).toEqual([]);
  });

  test.each(['Good shit!', 'sh!t', 'shitty', 'bullshit', 'bitches', 'a$$', 'asshole', 'Bastard’s'])(
    'holds %p',
    (text) => {
      expect(checkText([text])).toEqual({
        verdict: 'hold',
        reason: 'A moderator needs to check the wording first.',
      });
    },
  );

  test('holds a word outside the phrase that allows it', () => {
    expect(checkText(['pussy willow and pussy']).verdict).toBe('hold');
  });

  test.each(['FUCK', 'Fucking eggs', 'motherfucker', 'cunt!'])('rejects %p', (text) => {
    expect(checkText([text])).toEqual({
      verdict: 'reject',
      reason: 'The text has language that isn’t allowed on Wayside.',
    });
  });

  test.each(['fuuuck', 'f.u.c.k', 'fück', 'ｆｕｃｋ', 'fu\u200dck', 'cun7'])(
    'rejects the disguised word %p',
    (text) => {
      expect(checkText([text]).verdict).toBe('reject');
    },
  );

  test('returns the most severe verdict of all texts', () => {
    expect(checkText(['Eggs', 'shit', 'fuck']).verdict).toBe('reject');
  });
});
