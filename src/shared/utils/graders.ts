/** The companies that grade cards, in lower case. */
export const graders = ['psa', 'bgs', 'bvg', 'beckett', 'cgc', 'csg', 'sgc', 'tag', 'ace'];
