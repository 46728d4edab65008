const IN_FULL: Record<string, string> = {
  Av: 'Avenue',
  Ave: 'Avenue',
  Blvd: 'Boulevard',
  Cct: 'Circuit',
  Cres: 'Crescent',
  Ct: 'Court',
  Dr: 'Drive',
  Esp: 'Esplanade',
  Hwy: 'Highway',
  Ln: 'Lane',
  Mt: 'Mount',
  Pde: 'Parade',
  Pl: 'Place',
  Rd: 'Road',
  Sq: 'Square',
  St: 'Street',
  Tce: 'Terrace',
}

/** "St" opens a name ("onto St Vincent St") as Saint, and ends one as Street. */
const SAINT = /(^|\b[a-z]+ |\d[A-Z]? |[,/] )St (?=[A-Z])/g

/** Spells out what a speech engine would stumble over. */
export const speakable = (text: string) =>
  text
    .replace(SAINT, '$1Saint ')
    .replace(/\b[A-Z][a-z]{1,3}\b/g, (word) => IN_FULL[word] ?? word)
    .replace(/ [-/] /g, ', ')
