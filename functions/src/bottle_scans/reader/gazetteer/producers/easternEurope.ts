import type { ListCell } from '@corklight/core/knowledge/tables/rows';

// prettier-ignore
export const EASTERN_EUROPE_PRODUCER_ROWS: [origin: string, names: ListCell][] = [
  ['Tokaj', 'Balassa|Barta|Béres|Bott Pince|Château Megyer|Demeter Zoltán|Dereszla|Erzsébet Pince|Gizella|Grand Tokaj|Gróf Degenfeld|Hétszőlő|Holdvölgy|Homonna|István Szepsy|Kikelet|Királyudvar|Samuel Tinon|Tokaj Nobilis'],
  ['Hungary', 'Bock József|Bolyki|Château Dereszla|Csányi|Dobogó|Dúzsi Tamás|Eszterbauer|Etyeki Kúria|Fekete Béla|Figula|Frittmann|Garamvári|Gere Attila|Gere Tamás|Günzer|Haraszthy|Heimann|Heumann|Hilltop Neszmély|Jammertal|Jásdi|Juhász|Kolonics|Konyári|Kovács Nimród|Kreinbacher|Laposa|Légli|Malatinszky|Nyakas|Pajzos|Pannonhalmi Apátsági|Sauska|Szepsy|Szeremley|Takler|Thummerer|Tibor Gál|Tiffán|Törley|Tornai|Tóth Ferenc|Varga|Vesztergombi|Vida Péter|Vylyan|Wunderlich'],
  ['Slovenia', 'Batič|Bjana|Burja|Čotar|Dveri-Pax|Edi Simčič|Guerila|Istenič|Jeruzalem Ormož|Kabaj|Klet Brda|Klinec|Kobal|Kristančič|Marjan Simčič|Marof|Mlečnik|Puklavec|Pullus|Radgonske Gorice|Santomas|Ščurek|Simčič|Štekar|Verus|Vinakoper'],
  ['Croatia', 'Badel 1862|Belje|Benvenuti|Bibich|Cattunar|Clai|Coronica|Degrassi|Enjingi|Fakin|Galić|Iločki Podrumi|Kabola|Korak|Korta Katarina|Krauthaker|Matošević|Matuško|Meneghetti|Miloš|Roxanich|Saints Hills|Skaramuča|Stina|Tomac|Tomić|Trapan|Vina Laguna|Zlatan Otok'],
  ['Moravia', 'Château Valtice|Dobrá Vinice|Habánské Sklepy|Lahofer|Milan Nestarec|Nové Vinařství|Reisten|Sonberk|Templářské Sklepy|Vinselekt Michlovský|Volařík|Znovín'],
  ['Romania', 'Alira|Aurelia Vișinescu|Avincis|Balla Géza|Beciul Domnesc|Budureasca|Casa de Vinuri Cotnari|Corcova|Cotnari|Crama Bauer|Crama Ceptura|Crama Gîrboiu|Crama Oprișor|Davino|Domeniile Ostrov|Domeniile Săhăteni|Domeniile Sâmburești|Domeniile Tohani|Domeniul Coroanei Segarcea|Jidvei|LacertA|Liliac|Nachbil|Petro Vaselo|Prince Știrbey|Recaș|Viile Metamorfosis|Villa Vinèa|Vinarte|Zarea'],
  ['Bulgaria', 'Angel’s Estate|Bessa Valley|Black Sea Gold|Borovitza|Bratanov|Castra Rubra|Château Burgozone|Damianitza|Domaine Boyar|Edoardo Miroglio|Katarzyna|Logodaj|Lovico|Midalidare|Minkov Brothers|Orbelus|Rossidi|Santa Sarah|Terra Tangra|Todoroff|Tohun|Villa Melnik|Villa Yustina|Zagreus'],
  ['Moldova', 'Asconi|Bostavan|Castel Mimi|Château Cojușna|Château Vartely|Cricova|Fautor|Mileștii Mici|Purcari|Rădăcini|Salcuța|Vinăria din Vale|Vinuri de Comrat'],
  ['North Macedonia', 'Bovin|Château Kamnik|Popova Kula|Stobi|Tikveš'],
  ['Serbia', 'Aleksandrović|Deurić|Kovačević|Matalj|Oszkár Maurer|Radovanović|Temet|Zvonko Bogdan'],
  ['Russia', 'Abrau-Durso|Fanagoria|Lefkadia|Myskhako'],
  ['Santorini', 'Artemis Karamolegos|Gavalas|Koutsoyannopoulos|Sigalas|Vassaltis|Venetsanos'],
  ['Greece', 'Alexakis|Antonopoulos|Avantis|Biblia Chora|Cavino|Chatzivaritis|Costa Lazaridi|Dalamara|Diamantakis|Diamantakos|Domaine Karanika|Dougos|Douloufakis|Economou|Foundi|Gentilini|Gerovassiliou|Glinavos|Hatzidakis|Hatzimichalis|Idaia|Karavitakis|Karydas|Katogi Averoff|Katsaros|Kechris|Kokotos|Kourtakis|Ktima Biblia Chora|Ktima Pavlidis|Ktima Tselepos|Lafkiotis|Lantides|Lyrarakis|Malamatina|Manousakis|Mercouri|Mitravelas|Moraitis|Mylonas|Nico Lazaridi|Oenops|Palivou|Papagiannakos|Papaioannou|Parparoussis|Pavlidis|Porto Carras|Rouvalis|Sclavos|Semeli|Spiropoulos|Tatsis|Tetramythos|Troupis|Tsantali|Tsantalis|Tselepos|Tsililis|Vriniotis|Zafeirakis'],
  ['Cyprus', 'Kyperounda|SODAP|Tsiakkas|Vlassides|Vouni Panayia|Zambartas'],
  ['Georgia', 'Askaneli|Badagoni|Bagrationi|Besini|Château Mukhrani|Dugladze|Gotsa|Iago’s Wine|Kakhuri Gvinis Marani|Khareba|Kindzmarauli Marani|Koncho|Lagvinari|Mildiani|Nikoladzeebis Marani|Okro’s Wines|Orgo|Papari Valley|Schuchmann|Shalauri|Shumi|Tamada|Tchotiashvili|Telavi Wine Cellar|Vaziani'],
  ['Armenia', 'Hin Areni|Karas|Keush|Van Ardi|Voskevaz|Yacoubian-Hobbs'],
  ['Montenegro', 'Plantaže'],
  ['Slovakia', 'Château Belá|Château Topoľčianky|Elesko|Karpatská Perla|Mrva & Stanko|Slobodné Vinárstvo|Strekov 1075'],
  ['Ukraine', 'Artwinery|Beykush|Koblevo|Kolonist|Shabo'],
];
