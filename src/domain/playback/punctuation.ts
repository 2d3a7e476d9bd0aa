const CLAUSE_END = /[,;:—–…、，；：،؛]["'”’»)\]」』）]*$/;

export function endsClause(word: string): boolean {
  return CLAUSE_END.test(word);
}
