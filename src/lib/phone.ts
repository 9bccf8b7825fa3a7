/** The digits of the first number in a listing such as "064-710-7911~2". */
export const dialNumber = (phone: string) => (/\+?\d[\d\s().-]{5,}/.exec(phone)?.[0] ?? phone).replace(/[^+\d]/g, '');
