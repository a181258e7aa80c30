import writeXlsxFile from 'write-excel-file/node';

/** An .xlsx file with these rows on each named sheet. A `Date` is a date cell, read in UTC. */
export const workbookOf = (sheets: Record<string, (string | number | Date | null | undefined)[][]>) =>
  writeXlsxFile(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yyyy hh:mm' })),
  ).toBuffer() as Promise<Buffer<ArrayBuffer>>;

const WOMEN = 'Zoë Amara Siobhán Mei Priya Ayşe Freya Inès Noor Hana'.split(' ');
const MEN = 'Łukasz José Kwame Søren Omar Jiří Tom Ravi Ola Ben'.split(' ');
const SURNAMES =
  'Müller,O’Brien,van der Berg,Okafor,Núñez,Smith-Jones,Nguyễn,Patel,Novák,Haddad,Reid,Rossi,Kim,Costa,Walsh'.split(
    ',',
  );
const POSITIONS = ['Goalkeeper', 'Defender', 'Midfielder', 'Forward', 'Defender', 'Midfielder'];

/** A sign-up form's replies, as the form saves them. Up to 300 have different names. */
export async function signUpWorkbook(clubNames: string[], count = 300) {
  const members = Array.from({ length: count }, (_, n) => {
    const isWoman = n % 20 < 10;
    const [first, last] = [(isWoman ? WOMEN : MEN)[n % 10], SURNAMES[Math.floor(n / 20) % SURNAMES.length]];
    return {
      ...{ first, last, name: `${first} ${last}`, email: `player${n + 1}@example.org` },
      gender: isWoman ? 'Female' : 'Male',
      club: clubNames[n % clubNames.length],
      position: POSITIONS[Math.floor(n / clubNames.length) % POSITIONS.length],
    };
  });
  const bytes = await workbookOf({
    'Form responses 1': [
      ['Timestamp', 'First name', 'Last name', 'Email Address', 'Gender', 'Team', 'Preferred position'],
      ...members.map(({ first, last, email, gender, club, position }, n) => [
        new Date(Date.UTC(2026, 7, 1, 9, 37 * n)),
        ...[first, last, email, gender, club, position],
      ]),
    ],
  });
  return { bytes, members };
}
