/** A browser takes the name from the text inside, where the details are hidden from it. */
export function described({ detailsId }: { detailsId: string }): object {
  return { label: null, 'aria-describedby': detailsId };
}
