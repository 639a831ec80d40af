rules_version = '2';

// A collection that has no `match` block here is accessible only to the server.
service cloud.firestore {
  match /databases/{database}/documents {
    function getData(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function isOwner(data) {
      return request.auth != null && data.user_id == request.auth.uid;
    }

    // An ID token outlives account deletion by up to an hour.
    function isActiveUser() {
      return request.auth != null && getData('users', request.auth.uid).status == 'active';
    }

    // Account deletion clears `user_id` in its transaction, so this needs no read of the user.
    function ownsEmployment(employmentId) {
      return request.auth != null && isOwner(getData('employments', employmentId));
    }

    function matchesPattern(value, pattern) {
      return value is string && value.matches(pattern);
    }

    function isIdentifier(value) {
      return matchesPattern(value, '[A-Za-z0-9_-]{1,128}');
    }

    function isNewOwnedDocument(data, keys) {
      return isOwner(data)
        && data.keys().toSet() == keys.toSet()
        && data.created_at == request.time
        && isActiveUser();
    }

    match /users/{userId} {
      allow get: if request.auth != null
        && request.auth.uid == userId
        && resource.data.status == 'active';
    }

    match /employers/{employerId} {
      allow get: if isActiveUser();
      allow list: if request.query.limit <= 20 && isActiveUser();
    }

    match /employments/{employmentId} {
      allow get: if isOwner(resource.data);
      allow list: if isOwner(resource.data) && isActiveUser();
    }

    match /accruals/{accrualId} {
      allow read: if ownsEmployment(resource.data.employment_id);
    }

    match /settlements/{settlementId} {
      allow read: if ownsEmployment(resource.data.employment_id);
    }

    match /withdrawals/{withdrawalId} {
      // The upper bound keeps the sum of amount and fee a safe integer on the server.
      function hasValidWithdrawalFields(data) {
        return data.status == 'requested'
          && isIdentifier(data.employment_id)
          && isIdentifier(data.card_id)
          && isIdentifier(data.request_id)
          && data.amount_kopecks is int
          && data.amount_kopecks > 0
          && data.amount_kopecks <= 10000000000
          && data.fee_kopecks is int;
      }

      // Only one id is valid at a time, so concurrent requests conflict on one document.
      function isNextWithdrawal(data) {
        let employment = getData('employments', data.employment_id);
        return isOwner(employment)
          && employment.status == 'active'
          && employment.withdrawal_in_flight == null
          && withdrawalId == data.employment_id + '_' + string(employment.next_withdrawal_sequence)
          && data.fee_kopecks == getData('employers', employment.employer_id).fee_fixed_kopecks;
      }

      // The employment comes from the id, because the app also reads the next id before it exists.
      allow get: if ownsEmployment(withdrawalId.replace('_[0-9]+$', ''));
      allow list: if ownsEmployment(resource.data.employment_id);
      allow create: if isNewOwnedDocument(request.resource.data, [
          'user_id', 'employment_id', 'card_id', 'amount_kopecks', 'fee_kopecks', 'request_id',
          'status', 'created_at'
        ])
        && hasValidWithdrawalFields(request.resource.data)
        && isNextWithdrawal(request.resource.data)
        && isOwner(getData('payoutCards', request.resource.data.card_id));
    }

    match /payoutCards/{cardId} {
      function hasValidCardFields(data) {
        return matchesPattern(data.last4, '[0-9]{4}')
          && matchesPattern(data.processor_token, '.{1,256}')
          && data.is_default is bool;
      }

      allow read, delete: if isOwner(resource.data) && isActiveUser();
      allow create: if isNewOwnedDocument(request.resource.data, [
          'user_id', 'last4', 'processor_token', 'is_default', 'created_at'
        ])
        && isIdentifier(cardId)
        && hasValidCardFields(request.resource.data);
      allow update: if isOwner(resource.data)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['is_default'])
        && request.resource.data.is_default is bool
        && isActiveUser();
    }

    match /interestRequests/{requestId} {
      // The owner comes from the id, because the app also reads a request that does not exist.
      allow get: if isActiveUser() && requestId.replace('_[0-9]{10}$', '') == request.auth.uid;
      allow list: if isOwner(resource.data) && isActiveUser();
      allow create: if isNewOwnedDocument(request.resource.data, [
          'user_id', 'employer_inn', 'created_at'
        ])
        && matchesPattern(request.resource.data.employer_inn, '[0-9]{10}')
        && requestId == request.auth.uid + '_' + request.resource.data.employer_inn;
    }
  }
}
