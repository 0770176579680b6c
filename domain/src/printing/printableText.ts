// Only the letters and signs of each code page that documents use.
const CP437_CHARACTERS = 'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ£áíóúñÑß°';
const CP852_CHARACTERS =
  'ůćłŐőŹĆĹĺĽľŚśŤťŁčĄąŽžĘęźČşÁÂĚŞŻżĂăđĐĎËďŇÍÎěŢŮÓÔŃńňŠšŔÚŕŰýÝţűŘř';
const CP852_RUN_PATTERN = new RegExp(`([${CP852_CHARACTERS}]+)`);

/** Stands for a character that has no Latin spelling here. */
const REPLACEMENT_CHARACTER = '_';

/** Space-separated `character:spelling` pairs, in lower case, for what Unicode decomposition does not cover. */
const SPELLING_TABLES = {
  latin: 'ł:l đ:d ð:d ø:o œ:oe þ:th ı:i ħ:h ß:ss ș:ş ț:ţ',
  punctuation: `−:- –:- —:- ‐:- ·:- •:* ×:x ⁄:/ →:-> €:EUR ‘:' ’:' ‚:' “:" ”:" „:" «:" »:"`,
  cyrillic:
    'а:a б:b в:v г:g д:d е:e ж:zh з:z и:i й:y к:k л:l м:m н:n о:o п:p р:r с:s т:t у:u ф:f ' +
    `х:h ц:ts ч:ch ш:sh щ:sht ъ:a ы:y ь:' э:e ю:yu я:ya є:ye і:i ґ:g ђ:dj ј:j љ:lj њ:nj ћ:c џ:dz ѕ:dz`,
  greek:
    'α:a β:v γ:g δ:d ε:e ζ:z η:i θ:th ι:i κ:k λ:l μ:m ν:n ξ:x ο:o π:p ρ:r σ:s ς:s τ:t υ:y φ:f χ:ch ψ:ps ω:o',
};

const SPELLINGS = new Map(
  Object.values(SPELLING_TABLES)
    .flatMap(table => table.split(' '))
    .map(pair => [pair.charAt(0), pair.slice(2)]),
);

/**
 * Returns `text` in characters that the printer has. Control characters become
 * spaces, so that no text can act as a printer command.
 */
export function toPrintableText(text: string, hasLatin2: boolean): string {
  return text
    .normalize('NFC')
    .replace(/[^ -~]/gu, character => convertCharacter(character, hasLatin2));
}

/** Splits printable text into runs that each need one code page. */
export function splitByCodePage(
  text: string,
): { text: string; codePage: 'cp437' | 'cp852' }[] {
  // `split` puts the captured runs at the odd indexes.
  return text.split(CP852_RUN_PATTERN).map((run, index) => ({
    text: run,
    codePage: index % 2 === 0 ? 'cp437' : 'cp852',
  }));
}

function convertCharacter(character: string, hasLatin2: boolean): string {
  if (
    CP437_CHARACTERS.includes(character) ||
    (hasLatin2 && CP852_CHARACTERS.includes(character))
  ) {
    return character;
  }
  if (/[\s\p{Cc}]/u.test(character)) {
    return ' ';
  }
  if (/[\p{Mn}\p{Cf}]/u.test(character)) {
    return '';
  }
  const simplerText =
    findSpelling(character) ??
    character
      .normalize('NFKD')
      .replace(/\p{Mn}/gu, '')
      .normalize('NFC');
  return simplerText === character
    ? REPLACEMENT_CHARACTER
    : toPrintableText(simplerText, hasLatin2);
}

function findSpelling(character: string): string | undefined {
  const lowerCase = character.toLowerCase();
  const spelling = SPELLINGS.get(lowerCase);
  return spelling && character !== lowerCase
    ? spelling.charAt(0).toUpperCase() + spelling.slice(1)
    : spelling;
}
