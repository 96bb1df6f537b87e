/** Returns the first letters of the first and last words of `name`, in upper case. */
export function getInitials(name: string): string {
  const letters = name
    .normalize()
    .split(/\s+/)
    .flatMap((word) => word.match(/\p{L}/u) ?? []);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}
