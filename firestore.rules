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

    match /wines/{wineId} {
      allow read: if true;
    }

    match /wineries/{wineryId} {
      allow read: if true;
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isActiveUser(userId) && changesOnly(['displayName'])
        && isText(request.resource.data.displayName, 2, 40);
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

    match /favorites/{favoriteId} {
      function isFavorite(data) {
        return hasExactKeys(data, ['userId', 'wineId', 'createdAt'])
          && isActiveUser(data.userId) && isVisibleWine(data.wineId)
          && favoriteId == data.userId + '_' + data.wineId && data.createdAt == request.time;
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
          && data.createdAt == request.time;
      }

      allow read: if isUser(resource.data.userId);
      allow create: if isMatch(request.resource.data);
      allow update: if isUser(resource.data.userId) && isMatch(request.resource.data);
      allow delete: if canDeleteOwnDocument();
    }

    match /listScans/{listScanId} {
      allow read: if isUser(resource.data.userId);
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
