// Each pattern matches the normalized text of a status cell, a heading or the name of a sheet.

export const ORDERED_PATTERN =
  /^(pending|on order|ordered|pre ?order|in transit|en primeur|(en )?commande|bestellt|subskription|ordinato|pedido|encomendado|besteld|voorinschrijving|bestilt|bestalld)/;

export const CONSUMED_PATTERN =
  /^(already |deja |wines |vins |bouteilles )?(consumed|dr[au]nk|finished|empty|gone|sold|gifted|given|archiv\w*|histor(y|ique|ie)|bue?s?|consommee?s?|terminee?s?|epuisee?s?|vendue?s?|(aus)?getrunken\w*|leer|verkauft|verschenkt|bevut[aeio]|finit[aeio]|esaurit[aeio]|bebid[ao]s?|consumid[ao]s?|agotad[ao]s?|(op)?gedronken|leeg|op$|drukket|(ur)?druck(en|et|na)|slut|juotu)\b/;

export const WISH_LIST_PATTERN =
  /^(wish|to buy|want|shopping|a acheter|envies|souhaits|wunsch|einkaufsliste|da comprare|desideri|por comprar|deseos|desejos|verlanglijst|wensen|onske)/;

export const TOTAL_PATTERN =
  /^(grand |sub ?|sous )?(totals?|totaux|totale|totaal|totalt|sum|somme|summe|summa|gesamt\w*|insgesamt|i alt|yhteensa)( (\d+|de|des|number of|no of|aantal|antal|antall|anzahl|general|bottles|wines|value|cost|spent|reds?|whites?|bouteilles|rouges?|blancs?|cave|flaschen|bottiglie|botellas|garrafas|flessen|flask[eo]r))*$/;

export const PURCHASED_PATTERN =
  /^(bought|buy|purchased?|added|achat|achete|kauf|gekauft|acquisto|compra|gekocht)$/;

export const IN_STOCK_PATTERN =
  /^((in|en|im|op) (the )?(stock|cellar|cave|keller|cantina|bodega|kelder|voorraad)|cellared|stored|unopened)$/;

export const EMPTY_SLOT_PATTERN =
  /^(empty|free|vide|libre|leer|frei|vuoto|vacio|vazio|leeg)( slot)?$/;
