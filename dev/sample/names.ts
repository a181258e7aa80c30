const list = (names: string) => names.split(/,\s*/);

export const GIVEN_NAMES = {
  F: list(`Aisha, Alice, Amara, Anaïs, Aoife, Asha, Beth, Bianca, Carys, Chloé, Clara, Daisy, Dina, Eilidh,
    Elif, Esme, Farah, Gemma, Grace, Hana, Holly, Inês, Iris, Jade, Josie, Kasia, Keira, Laila, Lena,
    Maeve, Mary-Kate, Maya, Mina, Naomi, Niamh, Noor, Priya, Renée, Rosa, Ruth, Sana, Siân, Sofía, Tess,
    Thandi, Uma, Yasmin, Zoë`),
  M: list(`Aaron, Adil, Andrés, Arjun, Ben, Björn, Callum, Chidi, Ciarán, Dario, Dev, Dylan, Eli, Emeka,
    Euan, Felix, Gabe, Hamza, Harvey, Hugo, Idris, Isaac, Jamal, Jean-Luc, João, Jonah, Kai, Kenji, Kwame,
    Leon, Lewis, Luca, Łukasz, Marcus, Mateo, Minh, Nico, Noel, Owen, Pavel, Rafi, Reece, Rhys, Seán,
    Tariq, Tomás, Wes, Zain`),
};

export const FAMILY_NAMES = list(`Abara, Acheson, Ahmed, Akhtar, Álvarez, Amos, Appiah, Archer, Bailey,
  Banerjee, Barros, Baxter, Bell, Bianchi, Blake, Boateng, Brennan, Byrne, Campbell, Carver, Çelik, Chen,
  Clarke, Conti, Crane, D'Souza, da Silva, Dalton, Das, de Vries, Demir, Diallo, Dubois, Duffy, Dvořák,
  Eastwood, Ellis, Eze, Farrow, Fischer, Fleming, Flynn, Fraser, García, Gill, Grant, Gupta, Hale, Hansen,
  Hart, Hassan, Hayes, Holt, Horvat, Hughes, Ibrahim, Iqbal, Ito, Jarvis, Jensen, Joshi, Kamara, Keane,
  Kerr, Khan, Kim, Kovač, Lam, Larsen, Laurent, Lloyd-Price, Lowe, MacLeod, Mahmood, Marin, McBride,
  Mercer, Moreau, Moss, Moyo, Müller, Murray, N'Diaye, Nash, Nguyen, Novak, Nowak, Núñez, O'Brien,
  O'Connor, Obi, Okafor, Osei, Park, Patel, Pereira, Pike, Popescu, Pryce, Qureshi, Rahman, Reid, Reyes,
  Rossi, Rowe, Sandhu, Shah, Sharpe, Singh, Sørensen, Stone, Sutton, Thorne, Tran, Underhill, van Dalen,
  Varga, Vaughan, Walsh, Webb, Wójcik, Wong, Wren, Yates, Yilmaz, Young, Zhang`);
