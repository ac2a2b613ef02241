rules_version = '2';

// A collection without a match block below is closed to every client, admins included.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // Status and role come from the profile, because a revoked token stays valid for up to an hour.
    function getCallerProfile() {
      return get(/databases/$(database)/documents/profiles/$(request.auth.uid)).data;
    }

    function isApproved() {
      return request.auth != null && getCallerProfile().status == 'approved';
    }

    function isApprovedUser(userId) {
      return isUser(userId) && isApproved();
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    match /profiles/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && resource.data.status != 'suspended'
        && changesOnly(['language', 'whatsappOptIn'])
        && request.resource.data.language in ['en', 'mr', 'hi']
        && request.resource.data.whatsappOptIn is bool;
    }

    match /lots/{lotId} {
      // A deleted lot reads as missing, so that the app can tell deletion from denial.
      allow get: if isApproved() && resource == null;
      allow read: if isApproved()
        && (resource.data.status in ['open', 'closed', 'withdrawn'] || isUser(resource.data.sellerId));
    }

    match /rejectedSamples/{lotId} {
      allow get: if isApproved()
        && (resource == null || isUser(resource.data.sellerId) || getCallerProfile().isAdmin == true);
    }

    match /negotiations/{negotiationId} {
      // A list query must filter on a field that the rule names, so the rule names all three.
      allow read: if isApproved() && (isUser(resource.data.buyerId)
        || isUser(resource.data.sellerId) || request.auth.uid in resource.data.partyIds);

      match /timeline/{entryId} {
        allow read: if isApproved() && request.auth.uid in
          get(/databases/$(database)/documents/negotiations/$(negotiationId)).data.partyIds;
      }
    }

    match /savedMatches/{matchId} {
      function isOptionalText(value) {
        return value == null || (value is string && value.size() > 0 && value.size() <= 120);
      }

      function isValidMatch(data) {
        let fields = ['id', 'userId', 'product', 'variety', 'market', 'maxPrice', 'priceUnit',
          'maxMoisture', 'scope', 'whatsapp', 'createdAt'];
        return data.keys().hasAll(fields) && data.keys().hasOnly(fields)
          && data.id == matchId
          // Indexes 0 to 49 limit an account to 50 saved matches.
          && matchId.matches(request.auth.uid + '_[1-4]?[0-9]')
          && data.userId == request.auth.uid
          && data.product in [null, 'kapas', 'bale']
          && isOptionalText(data.variety)
          && isOptionalText(data.market)
          && (data.maxPrice == null
            || (data.maxPrice is int && data.maxPrice > 0 && data.maxPrice <= 1000000000))
          && data.priceUnit in ['candy', 'quintal', 'ton']
          && (data.maxMoisture == null
            || (data.maxMoisture is number && data.maxMoisture >= 0 && data.maxMoisture <= 30))
          && data.scope is string && data.scope.size() <= 500
          && data.whatsapp is bool
          && data.createdAt is int;
      }

      allow read, delete: if isApprovedUser(resource.data.userId);
      allow create: if isApproved() && isValidMatch(request.resource.data);
      // An unchanged createdAt stops a second device from overwriting a match that it has not seen.
      allow update: if isApprovedUser(resource.data.userId)
        && isValidMatch(request.resource.data)
        && request.resource.data.createdAt == resource.data.createdAt;
    }

    match /notifications/{notificationId} {
      allow read: if isApprovedUser(resource.data.userId);
      allow update: if isApprovedUser(resource.data.userId)
        && changesOnly(['read'])
        && request.resource.data.read is bool;
    }

    match /marketUpdates/{updateId} {
      allow read: if isApproved();
    }
  }
}
