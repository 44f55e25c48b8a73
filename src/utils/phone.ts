const GROUPED_FORMATS = [/^(\+30)(\d{3})(\d{3})(\d{4})$/, /^(\+31)(6)(\d{4})(\d{4})$/];

/** Groups a Greek number or a Dutch mobile one for reading. `phone` is in E.164. */
export function formatPhone(phone: string): string {
  const groups = GROUPED_FORMATS.flatMap((format) => phone.match(format)?.slice(1) ?? []);
  return groups.length > 0 ? groups.join(' ') : phone;
}
