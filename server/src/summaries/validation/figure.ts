/** A date or quantity found in a text. */
export interface Figure {
  text: string;
  /** The same for every way to write the figure. Null for a word that is usually not meant as one. */
  key: string | null;
  /** Keys of the other figures that this one is evidence for, such as the year of a date. */
  impliedKeys: string[];
}
