rules_version = '2';

// Whatever no rule allows is denied. The functions use the Admin SDK, which bypasses the rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // An ID token outlives a deletion or a revoked role, so the user document is authoritative.
    function isMember() {
      return request.auth != null && getCaller().status == 'active';
    }

    function isActiveUser(userId) {
      return isUser(userId) && isMember();
    }

    function isModerator() {
      return isMember() && request.auth.token.get('moderator', false) == true
        && getCaller().role == 'moderator';
    }

    // Deleting a missing document is allowed, so that a repeated delete succeeds.
    function canDeleteOwnDocument() {
      return isMember() && (resource == null || isUser(resource.data.userId));
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function keepsFields(keys) {
      return !request.resource.data.diff(resource.data).affectedKeys().hasAny(keys);
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
    }

    function isIntegerInRange(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    // size() counts UTF-16 units; the replacement makes each code point count once.
    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength
        && (value.size() <= maxLength || value.replace('(?s).', 'x').size() <= maxLength);
    }

    function isTasteValue(value) {
      return value is number && value >= 1 && value <= 5
        && math.abs(value * 10 - math.round(value * 10)) < 0.000001;
    }

    function hasTaste(data) {
      return isTasteValue(data.sweetness) && isTasteValue(data.acidity)
        && isTasteValue(data.tannin) && isTasteValue(data.body);
    }

    // A catalog wine, or a private wine of the caller.
    function isVisibleWine(wineId) {
      return isId(wineId) && (wineId.matches('private-.*')
        ? isUser(getAfter(/databases/$(database)/documents/privateWines/$(wineId)).data.userId)
        : exists(/databases/$(database)/documents/wines/$(wineId)));
    }

    function isOptionalInteger(value, min, max) {
      return value == null || isIntegerInRange(value, min, max);
    }

    function isOptionalNumber(value, min, max) {
      return value == null || (value is number && value >= min && value <= max);
    }

    // A YYYY-MM-DD string that names an existing day.
    function isCalendarDate(value) {
      return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-[0-3][0-9]')
        && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10])).day()
          == int(value[8:10]);
    }

    function hasVintage(data) {
      return isOptionalInteger(data.vintage, 1800, 2100) && data.isNonVintage is bool;
    }

    function getDefaultCollectionId() {
      return 'default-' + request.auth.uid;
    }

    // A missing document is readable: the app reads a record before creating it, or after its deletion.
    function canGetOwnDocument() {
      return request.auth != null && (resource == null || isUser(resource.data.userId));
    }

    // Decided by the id alone, so that the result does not reveal another member's documents.
    function hasOwnIdPrefix(documentId) {
      return isUser(documentId.split('_')[0]);
    }

    function getChargedQuota() {
      return getAfter(/databases/$(database)/documents/writeQuotas/$(request.auth.uid)).data;
    }

    function isCountedCreation(collection, documentId) {
      return getChargedQuota().created[collection].lastId == documentId;
    }

    // The same commit must charge the write to the caller's quota.
    function isMetered(collection, documentId) {
      let quota = getChargedQuota();
      return quota.updatedAt == request.time && (collection + '/' + documentId) in quota.lastPaths
        && (resource != null || isCountedCreation(collection, documentId));
    }

    // A write adds at most one uuid to the list.
    function isOperationIdList(ids) {
      return ids is list && ids.size() <= 200 && ids.join('').size() <= 36 * ids.size()
        && ids.size() <= (resource == null ? 1 : resource.data.operationIds.size() + 1);
    }

    // Checks the owner and the fields that all synced records share. `keys` are the other fields.
    function isOwnSyncedRecord(collection, recordId, keys) {
      let data = request.resource.data;
      return hasExactKeys(data, keys.concat(['id', 'userId', 'isDeleted', 'importId', 'isEdited',
          'operationIds', 'createdAt', 'updatedAt']))
        && isActiveUser(data.userId) && data.id == recordId && isId(recordId)
        && data.isDeleted is bool && data.isEdited == true && data.updatedAt == request.time
        && isOperationIdList(data.operationIds) && isMetered(collection, recordId)
        && (resource == null
          ? data.importId == null && data.createdAt == request.time
          : keepsFields(['userId', 'importId', 'createdAt']));
    }

    // The wine of a record is checked when the record is created or relinked.
    function hasValidWine() {
      let wineId = request.resource.data.wineId;
      return (resource != null && resource.data.wineId == wineId) || isVisibleWine(wineId);
    }

    function isTombstone() {
      return resource != null && resource.data.isDeleted;
    }

    // The app lists the catalog through functions. An offset is billed for what it skips.
    function isBoundedQuery() {
      return request.query.limit <= 100 && request.query.get('offset', null) in [null, 0];
    }

    match /wines/{wineId} {
      allow get: if true;
      allow list: if isBoundedQuery();
    }

    match /wineries/{wineryId} {
      allow get: if true;
      allow list: if isBoundedQuery();
    }

    match /users/{userId} {
      // The functions apply the complete filter before they show a name to anyone else.
      function isPublicName(name) {
        return isText(name, 2, 40)
          && !name.matches('(?s).*[\\p{Cc}\\p{Cf}\\p{Zl}\\p{Zp}].*')
          && !name.matches('.*[\\x{34f}\\x{115f}\\x{1160}\\x{2800}\\x{3164}\\x{ffa0}].*')
          && !name.lower().replace('[^a-z]', '').matches('.*(corklight|moderator|formermember).*');
      }

      allow get: if isUser(userId);
      allow update: if isActiveUser(userId) && changesOnly(['displayName'])
        && isPublicName(request.resource.data.displayName);
    }

    match /palateProfiles/{userId} {
      // The owner writes only a quiz result, whose current values equal the quiz values.
      function isQuizResult(data) {
        return hasExactKeys(data, ['userId', 'wineType', 'sweetness', 'acidity', 'tannin', 'body',
            'quizTaste', 'quizTakenAt', 'updatedAt'])
          && data.userId == userId && hasTaste(data)
          && data.wineType in ['crisp_white', 'aromatic_white', 'light_red', 'bold_red', 'sweet',
            'sparkling']
          && data.quizTaste == {'sweetness': data.sweetness, 'acidity': data.acidity,
            'tannin': data.tannin, 'body': data.body}
          && data.quizTakenAt == request.time && data.updatedAt == request.time;
      }

      allow get: if isUser(userId);
      allow create, update: if isActiveUser(userId) && isQuizResult(request.resource.data);
    }

    // Bounds how fast and how much a member writes. core/src/writeQuota.ts has the same limits.
    match /writeQuotas/{userId} {
      function isCounted(after, before, collection, maxCount) {
        return after.get(collection, null) == before.get(collection, null)
          || (after[collection].size() == 2 && isId(after[collection].lastId)
            && after[collection].count == before.get([collection, 'count'], 0) + 1
            && after[collection].count <= maxCount);
      }

      function areCreationsCounted(after, before) {
        return after.keys().hasOnly(['cellarCollections', 'cellarBottles', 'tastings',
            'privateWines', 'winePhotos', 'winePhotoFiles', 'favorites', 'matches'])
          && isCounted(after, before, 'cellarCollections', 500)
          && isCounted(after, before, 'cellarBottles', 20000)
          && isCounted(after, before, 'tastings', 20000)
          && isCounted(after, before, 'privateWines', 20000)
          && isCounted(after, before, 'winePhotos', 10000)
          && isCounted(after, before, 'winePhotoFiles', 10000)
          && isCounted(after, before, 'favorites', 20000)
          && isCounted(after, before, 'matches', 20000);
      }

      function isCharge(after, before) {
        return after.diff(before).affectedKeys().hasOnly(['userId', 'lastPaths', 'lastCost',
            'minuteCost', 'dayCost', 'created', 'updatedAt'])
          && after.userId == userId && after.updatedAt == request.time
          && after.lastPaths.size() <= 3 && after.lastPaths.join('').size() <= 3 * 250
          && after.lastCost is int && after.lastCost >= after.lastPaths.size() && after.lastCost > 0
          && after.minuteCost == before.get('minuteCost', 0) + after.lastCost
          && after.dayCost == before.get('dayCost', 0) + after.lastCost
          && after.minuteCost <= 500 && after.dayCost <= 3000
          && areCreationsCounted(after.get('created', {}), before.get('created', {}));
      }

      function isRestart(window, length) {
        let startKey = window + 'StartedAt';
        return changesOnly([window + 'Cost', startKey])
          && request.resource.data[window + 'Cost'] == 0
          && request.resource.data[startKey] == request.time
          && request.time >= resource.data.get(startKey, timestamp.value(0)) + length;
      }

      allow get: if isUser(userId);
      allow create: if isActiveUser(userId) && isCharge(request.resource.data, {});
      allow update: if isActiveUser(userId) && (isCharge(request.resource.data, resource.data)
        || isRestart('minute', duration.value(1, 'm')) || isRestart('day', duration.value(1, 'd')));
    }

    match /preferences/{userId} {
      function isPreferences(data) {
        return hasExactKeys(data, ['userId', 'budgetUsd', 'updatedAt']) && data.userId == userId
          && isOptionalNumber(data.budgetUsd, 1, 100000) && data.updatedAt == request.time;
      }

      allow get: if isUser(userId);
      allow create, update: if isActiveUser(userId) && isPreferences(request.resource.data);
    }

    match /favorites/{favoriteId} {
      function isFavorite(data) {
        return hasExactKeys(data, ['userId', 'wineId', 'createdAt'])
          && isActiveUser(data.userId) && isVisibleWine(data.wineId)
          && favoriteId == data.userId + '_' + data.wineId && data.createdAt == request.time
          && isMetered('favorites', favoriteId);
      }

      allow list: if isUser(resource.data.userId);
      allow create: if isFavorite(request.resource.data);
      allow update: if isUser(resource.data.userId) && isFavorite(request.resource.data);
      // Decided by the id alone, so that the result does not reveal another member's favorites.
      allow delete: if isActiveUser(favoriteId.split('_')[0]);
    }

    match /matches/{matchId} {
      // favoriteWineId is null for a comparison with the member's palate.
      function isMatch(data) {
        return hasExactKeys(data, ['id', 'userId', 'favoriteWineId', 'scannedWineId', 'score',
            'createdAt'])
          && data.id == matchId && isId(matchId) && isActiveUser(data.userId)
          && (data.favoriteWineId == null || isVisibleWine(data.favoriteWineId))
          && isVisibleWine(data.scannedWineId) && isIntegerInRange(data.score, 0, 100)
          && data.createdAt == request.time && isMetered('matches', matchId);
      }

      allow read: if isUser(resource.data.userId);
      allow create: if isMatch(request.resource.data);
      allow update: if isUser(resource.data.userId) && isMatch(request.resource.data);
      allow delete: if canDeleteOwnDocument();
    }

    // Synced records are deleted by setting isDeleted. Only account deletion removes them.
    match /cellarCollections/{collectionId} {
      function isCollection(data) {
        return isOwnSyncedRecord('cellarCollections', collectionId, ['name', 'isDefault'])
          && isText(data.name, 1, 40)
          && (collectionId.matches('default-.*')
            ? collectionId == getDefaultCollectionId() && data.isDefault == true
              && data.name == 'My cellar' && !data.isDeleted
            : data.isDefault == false);
      }

      allow get: if canGetOwnDocument();
      allow list: if isUser(resource.data.userId);
      allow create, update: if isCollection(request.resource.data) && !isTombstone();
    }

    match /cellarBottles/{bottleId} {
      function isOwnCollection(collectionId) {
        let collection = getAfter(
          /databases/$(database)/documents/cellarCollections/$(collectionId)).data;
        return isUser(collection.userId) && !collection.isDeleted;
      }

      function isDateList(dates) {
        return dates is list && dates.size() <= 200
          && dates.concat(['']).join(',').matches('([0-9]{4}-[01][0-9]-[0-3][0-9],){0,200}');
      }

      function isBottle(data) {
        return isOwnSyncedRecord('cellarBottles', bottleId, ['collectionId', 'wineId', 'quantity',
            'deletedQuantity', 'vintage', 'isNonVintage', 'sizeMl', 'price', 'valuation',
            'currency', 'location', 'drinkFrom', 'drinkBy', 'purchaseDate', 'drunkOn', 'note'])
          && hasValidWine() && hasVintage(data)
          && isId(data.collectionId) && isOwnCollection(data.collectionId)
          && isIntegerInRange(data.quantity, data.isDeleted ? 0 : 1, 999)
          && isOptionalInteger(data.sizeMl, 1, 30000) && isOptionalNumber(data.price, 0, 100000000)
          && isOptionalNumber(data.valuation, 0, 100000000)
          && (data.currency == null || data.currency.matches('[A-Z]{3}'))
          && data.deletedQuantity is int && data.deletedQuantity >= 0 && isDateList(data.drunkOn)
          && isOptionalInteger(data.drinkFrom, 1800, 2200)
          && isOptionalInteger(data.drinkBy, 1800, 2200)
          && (data.purchaseDate == null || isCalendarDate(data.purchaseDate))
          && isText(data.location, 0, 100) && isText(data.note, 0, 2000);
      }

      // An undo or a purchase restocks a removed entry as it was. An edit of its details cannot.
      function isRestock() {
        return keepsFields(['wineId', 'vintage', 'isNonVintage', 'sizeMl', 'price', 'location',
          'drinkFrom', 'drinkBy', 'purchaseDate', 'note']);
      }

      allow get: if canGetOwnDocument();
      allow list: if isUser(resource.data.userId);
      allow create, update: if isBottle(request.resource.data) && (!isTombstone() || isRestock());
    }

    match /tastings/{tastingId} {
      function isTasting(data) {
        return isOwnSyncedRecord('tastings', tastingId, ['wineId', 'rating', 'sweetness', 'acidity',
            'tannin', 'body', 'vintage', 'isNonVintage', 'notes', 'tastedOn', 'flavors',
            'dislikeReason'])
          && data.flavors is list && data.flavors.size() <= 12
          && isText(data.flavors.join(''), 0, 12 * 40)
          && data.dislikeReason in [null, 'sweet', 'sour', 'drying', 'heavy', 'thin']
          && hasValidWine() && isIntegerInRange(data.rating, 1, 5) && hasTaste(data)
          && hasVintage(data) && isText(data.notes, 0, 2000) && isCalendarDate(data.tastedOn);
      }

      allow get: if canGetOwnDocument();
      allow list: if isUser(resource.data.userId);
      allow create, update: if isTasting(request.resource.data) && !isTombstone();
    }

    match /privateWines/{wineId} {
      function isPrivateWine(data) {
        return isOwnSyncedRecord('privateWines', wineId, ['name', 'wineryName', 'type', 'country',
            'region', 'grapes', 'abv', 'vintage', 'isNonVintage', 'sweetness', 'acidity', 'tannin',
            'body', 'isTasteEstimated'])
          && wineId.matches('private-.+')
          && isText(data.name, 1, 200) && isText(data.wineryName, 0, 200)
          && data.type in ['red', 'white', 'rose', 'sparkling', 'dessert', 'fortified']
          && isText(data.country, 0, 200) && isText(data.region, 0, 200)
          && data.grapes is list && data.grapes.size() <= 20 && data.grapes.join('').size() <= 4000
          && isOptionalNumber(data.abv, 0, 100) && hasVintage(data) && hasTaste(data)
          && data.isTasteEstimated is bool;
      }

      allow get: if canGetOwnDocument();
      allow list: if isUser(resource.data.userId);
      allow create, update: if isPrivateWine(request.resource.data) && !isTombstone();
    }

    match /winePhotos/{photoId} {
      function isPhoto(data) {
        return isOwnSyncedRecord('winePhotos', photoId, ['wineId', 'fileId'])
          && photoId == data.userId + '_' + data.wineId && hasValidWine() && isId(data.fileId);
      }

      allow get: if hasOwnIdPrefix(photoId);
      allow list: if isUser(resource.data.userId);
      allow create, update: if isPhoto(request.resource.data);
    }

    match /winePhotoFiles/{photoId} {
      // A JPEG of at most 60 KB. Each upload counts as a creation, and costs four other writes.
      function isPhotoFile(data) {
        return hasExactKeys(data, ['userId', 'wineId', 'fileId', 'base64'])
          && isActiveUser(data.userId) && photoId == data.userId + '_' + data.wineId
          && hasValidWine() && isId(data.fileId)
          && data.base64.size() <= 80000 && data.base64.matches('/9j/[A-Za-z0-9+/]*=*')
          && isMetered('winePhotoFiles', photoId) && isCountedCreation('winePhotoFiles', photoId)
          && getChargedQuota().lastCost >= 4;
      }

      allow get: if hasOwnIdPrefix(photoId);
      allow create, update: if isPhotoFile(request.resource.data);
      allow delete: if hasOwnIdPrefix(photoId) && isMember();
    }

    match /listScans/{listScanId} {
      allow get: if canGetOwnDocument();
      allow list: if isUser(resource.data.userId);
    }

    match /tokenEvents/{eventId} {
      allow read: if isUser(resource.data.userId);
    }

    match /redemptions/{redemptionId} {
      allow read: if isUser(resource.data.userId);
    }

    match /chatMessages/{messageId} {
      allow read: if isUser(resource.data.userId);
    }

    match /memories/{userId} {
      allow get: if isUser(userId);
    }

    match /reviews/{reviewId} {
      allow read: if isUser(resource.data.userId) || isModerator();
    }

    match /perks/{perkId} {
      allow read: if (isMember() && resource.data.active == true) || isModerator();
    }

    match /reports/{reportId} {
      allow read: if isModerator();
    }
  }
}
