import type { ListCell } from '@corklight/core/knowledge/tables/rows';

// prettier-ignore
export const AFRICA_AND_ASIA_PRODUCER_ROWS: [origin: string, names: ListCell][] = [
  ['Lebanon', 'Château Ka|Château Khoury|Château Marsyas|Château Nakad|Château Qanafar|Château St Thomas|Clos St. Thomas|Coteaux du Liban|Domaine de Baal|Domaine des Tourelles|Domaine Wardy|Ixsir'],
  ['Israel', 'Binyamina|Carmel Winery|Clos de Gat|Dalton|Ella Valley|Flam|Galil Mountain|Gush Etzion|Jezreel Valley|Margalit|Or Haganuz|Pelter|Psagot|Recanati|Segal’s|Shiloh|Sphera|Tabor|Teperberg|Tishbi|Tulip Winery|Tzora|Vitkin|Yatir'],
  ['Morocco', 'Celliers de Meknès|Château Roslane|Domaine de la Zouina|Ouled Thaleb|Val d’Argan'],
  ['Western Cape', 'Allée Bleue|Altydgedacht|Alvi’s Drift|Arendsig|Arniston Bay|Ataraxia|Avondale|Beau Constantia|Benguela Cove|Bergsig|BLANKbottle|Boland Cellar|Bon Courage|Boplaas|Bosman|Buitenverwachting|Cape Heights|Cape Point Vineyards|Chamonix|Chateau Libertas|Cloof|Colmant|Constantia Glen|Constantia Uitsig|Crystallum|De Grendel|De Krans|Deetlefs|Doolhof|Douglas Green|Drostdy-Hof|Du Toitskloof|Eagles’ Nest|Four Cousins|Fryer’s Cove|Gabriëlskloof|Golden Kaan|Grande Provence|Groote Post|Hermanuspietersfontein|Holden Manz|Joostenberg|La Bri|La Vierge|Laborie|Landskroon|Le Lude|Leeu Passant|Lismore|Lomond|L’Ormarins|Luddite|Lutzville|Meerendal|Môreson|Namaqua|Neil Ellis|Newton Johnson|Nitida|Noble Hill|Obikwa|Opstal|Pearly Bay|Perdeberg|Plaisir de Merle|Restless River|Rhebokskloof|Richard Kershaw|Rickety Bridge|Rietvallei|Rijk’s|Roodeberg|Rooiberg|Shannon Vineyards|Simonsvlei|Southern Right|Stormhoek|Strandveld|Tall Horse|Thorne & Daughters|Val de Vie|Vrede en Lust|Weltevrede|Zandvliet'],
  ['Stellenbosch', 'Annandale|Asara|Bartinney|Beau Joubert|Bergkelder|Blaauwklippen|Craven Wines|DeWaal|Dornier|Edgebaston|Eikendal|Fleur du Cap|Glenelly|Grangehurst|Guardian Peak|Haskell|Hazendal|Jacobsdal|Kaapzicht|Keermont|Kleinood|Knorhoek|Koelenhof|L’Avenir|Le Riche|Longridge|Louisvale|Lourensford|Meinert|Middelvlei|Mooiplaas|Morgenhof|Morgenster|Muratie|Oldenburg|Overgaauw|Quoin Rock|Remhoogte|Reyneke|Saxenburg|Stellenrust|Stellenzicht|Taaibosch|Uitkyk|Uva Mira|Vergenoegd|Vriesenhof|Waterkloof|Zevenwacht|Zorgvliet'],
  ['Swartland', 'David & Nadia|Eben Sadie|Intellego|Kloovenburg|Lammershoek|Mother Rock|Org de Rac|Porseleinberg|Rall Wines|Testalonga'],
  ['South Africa', 'Allesverloren|Anthonij Rupert|Babylonstoren|Backsberg|Bouchard Finlayson|De Toren|De Trafford|Delaire Graff|Delheim|Ernie Els|Glen Carlou|Hartenberg|Haute Cabrière|J.C. Le Roux|La Motte|Lanzerac|Neethlingshof|Paul Cluver|Rupert & Rothschild|Saronsberg|Spice Route|Steenberg|Van Loveren|Vilafonté|Villiera|Waterford Estate|Zonnebloem'],
  ['China', 'Ao Yun|Changyu|Chateau Changyu Moser|Great Wall|Helan Qingxue|Kanaan|Legacy Peak|Long Dai|Silver Heights'],
  ['Japan', 'Château Mercian|Coco Farm|Domaine Takahiko|Katsunuma Jozo|Kurambon|Manns Wines|Marufuji|Suntory|Takahiko Soga|Takeda Winery|Tomi no Oka'],
  ['India', 'Grover Zampa|KRSMA|Sula'],
  ['Türkiye', 'Chamlija|Doluca|Kayra|Kocabağ|Likya|Paşaeli|Sevilen|Suvla|Turasan|Urla|Vinkara'],
];
