openapi: 3.0.3
info:
  title: Swallowtail API
  version: 1.0.0
  description: |
    `x-roles` lists the roles that may call an operation. A customer reaches only their own records.
    Absent text is an empty string; an absent number, id, date or time is null. Dates are Jamaica's.
    File URLs are paths on this API and need the bearer header. A JSON body is at most 1 MiB, and a
    file at most 10 MiB.
security: [{ bearerToken: [] }]

paths:
  /healthz:
    get:
      operationId: checkHealth
      summary: Check that the database answers
      tags: [System]
      security: []
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /ws:
    get:
      operationId: openSocket
      summary: Receive live updates
      description:
        'The client sends `{ "token": "…" }` within 10 seconds. The server pings once it is
        subscribed, then sends `LiveUpdate` messages. Close code 4401 means that the session is not
        valid.'
      tags: [System]
      security: []
      responses:
        '101': { description: The connection is a WebSocket. }
        '400': { $ref: '#/components/responses/Malformed' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /auth/register:
    post:
      operationId: register
      summary: Create a customer account
      tags: [Account]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RegistrationInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        '400': { $ref: '#/components/responses/Malformed' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /auth/login:
    post:
      operationId: logIn
      summary: Open a session
      tags: [Account]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoginInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /auth/logout:
    post:
      operationId: logOut
      summary: Revoke this session
      tags: [Account]
      x-roles: [customer, staff, admin]
      responses:
        '204': { description: Done. }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /auth/reset-request:
    post:
      operationId: requestPasswordReset
      summary: Mail a reset code, if the account exists
      tags: [Account]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ResetRequestInput' }
      responses:
        '202': { description: Accepted. }
        '400': { $ref: '#/components/responses/Malformed' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /auth/reset:
    post:
      operationId: resetPassword
      summary: Set a password with a reset code
      tags: [Account]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetInput' }
      responses:
        '204': { description: Done. }
        '400': { $ref: '#/components/responses/Malformed' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /me:
    get:
      operationId: getProfile
      summary: Get the signed-in user
      tags: [Account]
      x-roles: [customer, staff, admin]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }
    patch:
      operationId: updateProfile
      summary: Change the given profile fields
      tags: [Account]
      x-roles: [customer, staff, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /me/password:
    post:
      operationId: changePassword
      summary: Change the password and revoke the other sessions
      tags: [Account]
      x-roles: [customer, staff, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChangeInput' }
      responses:
        '204': { description: Done. }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /me/push-token:
    put:
      operationId: savePushToken
      summary: Attach a push token to this session
      tags: [Account]
      x-roles: [customer, staff, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushTokenInput' }
      responses:
        '204': { description: Done. }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /customers:
    get:
      operationId: listCustomers
      summary: Search customers
      tags: [Account]
      x-roles: [staff, admin]
      parameters:
        - name: q
          in: query
          description: Part of an account number, name, company, phone or e-mail.
          schema: { type: string, maxLength: 200 }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserList' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /customers/{id}:
    get:
      operationId: getCustomer
      summary: Get a customer
      tags: [Account]
      x-roles: [staff, admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /staff:
    get:
      operationId: listStaff
      summary: List staff and admins
      tags: [Account]
      x-roles: [admin]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserList' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }
    post:
      operationId: createStaff
      summary: Add a staff member or an admin
      tags: [Account]
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StaffInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /staff/{id}:
    patch:
      operationId: updateStaffAccess
      summary: Change a role, deactivate or reactivate
      tags: [Account]
      x-roles: [admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StaffAccessInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /me/deletion-request:
    post:
      operationId: requestDeletion
      summary: Request deletion and revoke every session
      tags: [Data deletion]
      x-roles: [customer]
      responses:
        '204': { description: Done. }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '409': { $ref: '#/components/responses/Conflict' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }
    delete:
      operationId: cancelDeletion
      summary: Cancel the pending deletion request
      tags: [Data deletion]
      x-roles: [customer]
      responses:
        '204': { description: Done. }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /deletion-requests:
    get:
      operationId: listDeletionRequests
      summary: List pending requests, earliest due first
      tags: [Data deletion]
      x-roles: [staff, admin]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionRequestList' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /deletion-requests/{userId}/complete:
    post:
      operationId: completeDeletion
      summary: Erase a customer's data
      tags: [Data deletion]
      x-roles: [staff, admin]
      parameters:
        - name: userId
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '204': { description: Done. }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /branches:
    get:
      operationId: listBranches
      summary: List branches
      tags: [Catalog]
      security: []
      parameters:
        - { name: includeInactive, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BranchList' }
        '400': { $ref: '#/components/responses/Malformed' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }
    post:
      operationId: createBranch
      summary: Add a branch
      tags: [Catalog]
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BranchInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Branch' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /branches/{id}:
    put:
      operationId: updateBranch
      summary: Edit or deactivate a branch
      tags: [Catalog]
      x-roles: [admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BranchInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Branch' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /warehouse-addresses:
    get:
      operationId: listWarehouseAddresses
      summary: List the overseas addresses
      description:
        A customer gets the addresses that are set up, with the placeholders filled in. Staff
        get all three templates.
      tags: [Catalog]
      x-roles: [customer, staff, admin]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WarehouseAddressList' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /warehouse-addresses/{warehouse}:
    put:
      operationId: updateWarehouseAddress
      summary: Edit an overseas address
      tags: [Catalog]
      x-roles: [admin]
      parameters:
        - name: warehouse
          in: path
          required: true
          schema: { type: string, enum: [usa-air, usa-sea, china] }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WarehouseAddressInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WarehouseAddress' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /certificate:
    get:
      operationId: getCertificate
      summary: Get the tax certificate
      tags: [Catalog]
      x-roles: [customer, staff, admin]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Certificate' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }
    post:
      operationId: uploadCertificate
      summary: Replace the tax certificate
      tags: [Catalog]
      x-roles: [admin]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required: [file, validUntil]
              properties:
                file: { type: string, format: binary }
                validUntil: { type: string, format: date }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Certificate' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '415': { $ref: '#/components/responses/UnsupportedFileType' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /certificate/file:
    get:
      operationId: downloadCertificate
      summary: Download the tax certificate
      tags: [Catalog]
      x-roles: [customer, staff, admin]
      responses:
        '200':
          description: Success.
          content:
            application/pdf: { schema: { type: string, format: binary } }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /rate-cards:
    get:
      operationId: listRateCards
      summary: List the cards in force today
      tags: [Rates]
      security: []
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RateCardList' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }
    post:
      operationId: saveRateCard
      summary: Add a card, or replace the one of the same mode and date
      tags: [Rates]
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RateCardInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RateCard' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /rate-cards/{id}:
    delete:
      operationId: deleteRateCard
      summary: Delete a card whose effective date has not come
      tags: [Rates]
      x-roles: [admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: Done. }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /rate-cards/history:
    get:
      operationId: listRateCardHistory
      summary: List past, current and future cards, latest first
      tags: [Rates]
      x-roles: [admin]
      parameters:
        - name: mode
          in: query
          required: true
          schema: { $ref: '#/components/schemas/RateMode' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RateCardList' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /rate-cards/sample-estimate:
    post:
      operationId: estimateSample
      summary: Price a sample package with an unsaved card
      tags: [Rates]
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RateCardInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Estimate' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /estimate:
    get:
      operationId: getEstimate
      summary: Estimate a charge
      description:
        '`sea_usa` takes `cubicFt` or the three dimensions; the other modes take `weightLb`.
        With no card in force the answer is 409 `estimate_unavailable`.'
      tags: [Rates]
      security: []
      parameters:
        - name: mode
          in: query
          required: true
          schema: { $ref: '#/components/schemas/RateMode' }
        - name: weightLb
          in: query
          schema: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 1000 }
        - name: cubicFt
          in: query
          schema: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 2500 }
        - name: lengthIn
          in: query
          schema: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 1000 }
        - name: widthIn
          in: query
          schema: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 1000 }
        - name: heightIn
          in: query
          schema: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 1000 }
        - name: valueUsd
          in: query
          schema: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 100000 }
        - name: accountType
          in: query
          schema: { $ref: '#/components/schemas/AccountType' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Estimate' }
        '400': { $ref: '#/components/responses/Malformed' }
        '409': { $ref: '#/components/responses/Conflict' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /home:
    get:
      operationId: getHome
      summary: Get everything on a customer's Home
      tags: [Dashboards]
      x-roles: [customer]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Home' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /today:
    get:
      operationId: getToday
      summary: Count the work that is waiting
      tags: [Dashboards]
      x-roles: [staff, admin]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Today' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /setup:
    get:
      operationId: getSetupStatus
      summary: Tell what a new installation has set up
      tags: [Dashboards]
      x-roles: [admin]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SetupStatus' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /packages:
    get:
      operationId: listPackages
      summary: List packages, newest first
      tags: [Packages]
      x-roles: [customer, staff, admin]
      parameters:
        - name: statusGroup
          in: query
          schema: { type: string, enum: [in_transit, ready, delivered, all] }
        - name: q
          in: query
          description: Words of the description or store, a part of the tracking number or, for staff, an account number.
          schema: { type: string, maxLength: 200 }
        - name: origin
          in: query
          schema: { $ref: '#/components/schemas/Origin' }
        - { name: mode, in: query, schema: { $ref: '#/components/schemas/Mode' } }
        - { name: tag, in: query, schema: { type: string, maxLength: 40 } }
        - name: trackingNumber
          in: query
          description: A whole number or barcode.
          schema: { type: string, maxLength: 100 }
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/PackageStatus' }
        - name: invoiceStatus
          in: query
          schema: { $ref: '#/components/schemas/InvoiceStatus' }
        - name: pinned
          in: query
          description: True lists the pinned packages in their order; false leaves them out.
          schema: { type: boolean }
        - name: queue
          in: query
          description: Packages that wait for one kind of action.
          schema:
            type: string
            enum:
              [needs_invoice, invoice_unapproved, bookable, unmatched, held, waiting_for_manifest]
        - { name: userId, in: query, schema: { type: string, format: uuid } }
        - name: manifestId
          in: query
          schema: { type: string, format: uuid }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PackageList' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /packages/summary:
    get:
      operationId: getPackageSummary
      summary: Count the matching packages by tab, and list the tags
      tags: [Packages]
      x-roles: [customer]
      parameters:
        - name: q
          in: query
          description: Words of the description or store, or a part of the tracking number.
          schema: { type: string, maxLength: 200 }
        - name: origin
          in: query
          schema: { $ref: '#/components/schemas/Origin' }
        - { name: mode, in: query, schema: { $ref: '#/components/schemas/Mode' } }
        - { name: tag, in: query, schema: { type: string, maxLength: 40 } }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PackageSummary' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /packages/{id}:
    get:
      operationId: getPackage
      summary: Get a package
      tags: [Packages]
      x-roles: [customer, staff, admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Package' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }
    patch:
      operationId: annotatePackage
      summary: Edit tags and note
      tags: [Packages]
      x-roles: [customer]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PackageAnnotationInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Package' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /packages/{id}/pin:
    put:
      operationId: pinPackage
      summary: Pin a package, up to 100
      tags: [Packages]
      x-roles: [customer]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Package' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }
    delete:
      operationId: unpinPackage
      summary: Unpin a package
      tags: [Packages]
      x-roles: [customer]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Package' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /packages/pinned-order:
    put:
      operationId: reorderPinnedPackages
      summary: Reorder pinned packages
      tags: [Packages]
      x-roles: [customer]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PinnedOrderInput' }
      responses:
        '204': { description: Done. }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /pre-alerts:
    post:
      operationId: createPreAlert
      summary: Announce a package
      tags: [Packages]
      x-roles: [customer]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PreAlertInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Package' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /pre-alerts/{id}:
    put:
      operationId: updatePreAlert
      summary: Edit a pre-alert
      description: When the new number matches a received package, the answer is that package, with another id.
      tags: [Packages]
      x-roles: [customer]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PreAlertInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Package' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }
    delete:
      operationId: deletePreAlert
      summary: Delete a pre-alert
      tags: [Packages]
      x-roles: [customer]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: Done. }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /packages/{id}/invoice:
    post:
      operationId: uploadInvoice
      summary: Upload or replace the invoice
      tags: [Invoices and documents]
      x-roles: [customer, staff, admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required: [file]
              properties:
                file: { type: string, format: binary }
                description: { type: string, maxLength: 500 }
                declaredValueUsd:
                  { type: number, minimum: 0, exclusiveMinimum: true, maximum: 10000000 }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PackageDocument' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '415': { $ref: '#/components/responses/UnsupportedFileType' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /invoices:
    get:
      operationId: listInvoicesToReview
      summary: List packages with a submitted invoice, oldest invoice first
      tags: [Invoices and documents]
      x-roles: [staff, admin]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PackageList' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /invoices/{id}/file:
    get:
      operationId: downloadInvoice
      summary: Download an invoice
      tags: [Invoices and documents]
      x-roles: [customer, staff, admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: Success.
          content:
            image/jpeg: { schema: { type: string, format: binary } }
            image/png: { schema: { type: string, format: binary } }
            application/pdf: { schema: { type: string, format: binary } }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /invoices/{id}/review:
    post:
      operationId: reviewInvoice
      summary: Approve or reject the current, submitted invoice
      tags: [Invoices and documents]
      x-roles: [staff, admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReviewInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Package' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /packages/{id}/documents:
    post:
      operationId: uploadDocument
      summary: Attach a commercial document, up to five
      tags: [Invoices and documents]
      x-roles: [customer, staff, admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PackageDocument' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '415': { $ref: '#/components/responses/UnsupportedFileType' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /documents/{id}/file:
    get:
      operationId: downloadDocument
      summary: Download a commercial document
      tags: [Invoices and documents]
      x-roles: [customer, staff, admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: Success.
          content:
            image/jpeg: { schema: { type: string, format: binary } }
            image/png: { schema: { type: string, format: binary } }
            application/pdf: { schema: { type: string, format: binary } }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /documents/{id}:
    delete:
      operationId: deleteDocument
      summary: Remove a commercial document
      tags: [Invoices and documents]
      x-roles: [customer, staff, admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: Done. }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /packages/receipt-lookup:
    get:
      operationId: lookUpReceipt
      summary: Tell what is known about a label before receiving it
      tags: [Warehouse]
      x-roles: [staff, admin]
      parameters:
        - name: trackingNumber
          in: query
          schema: { type: string, maxLength: 100 }
        - name: accountNumber
          in: query
          schema: { type: string, maxLength: 40 }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReceiptLookup' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /packages/receive:
    post:
      operationId: receivePackage
      summary: Receive a package
      tags: [Warehouse]
      x-roles: [staff, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReceiptInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Package' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /packages/{id}/photo:
    post:
      operationId: uploadPackagePhoto
      summary: Upload or replace the warehouse photo
      tags: [Warehouse]
      x-roles: [staff, admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Package' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '415': { $ref: '#/components/responses/UnsupportedFileType' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }
    get:
      operationId: downloadPackagePhoto
      summary: Download the warehouse photo
      tags: [Warehouse]
      x-roles: [customer, staff, admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: Success.
          content:
            image/jpeg: { schema: { type: string, format: binary } }
            image/png: { schema: { type: string, format: binary } }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /packages/{id}/corrections:
    get:
      operationId: listCorrections
      summary: List the corrections of a package, newest first
      tags: [Warehouse]
      x-roles: [staff, admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CorrectionList' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }
    post:
      operationId: correctPackage
      summary: Correct a received package or assign its owner
      tags: [Warehouse]
      x-roles: [staff, admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CorrectionInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Package' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /packages/{id}/close:
    post:
      operationId: closePackage
      summary: Close a lost, returned or seized package
      tags: [Warehouse]
      x-roles: [admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClosingInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Package' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /packages/status-options:
    post:
      operationId: listStatusOptions
      summary: List the statuses that a selection can move to
      tags: [Warehouse]
      x-roles: [staff, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PackageSelection' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StatusOptions' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /packages/batch-status:
    post:
      operationId: changeStatuses
      summary: Change the status of a selection
      tags: [Warehouse]
      x-roles: [staff, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BatchStatusInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BatchResult' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /manifests:
    get:
      operationId: listManifests
      summary: List manifests, newest first
      tags: [Manifests]
      x-roles: [staff, admin]
      parameters:
        - name: open
          in: query
          description: Only manifests that are empty or have a package that is not ready yet.
          schema: { type: boolean }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ManifestList' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }
    post:
      operationId: createManifest
      summary: Create a manifest
      tags: [Manifests]
      x-roles: [staff, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ManifestInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Manifest' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /manifests/{id}:
    get:
      operationId: getManifest
      summary: Get a manifest with its totals
      tags: [Manifests]
      x-roles: [staff, admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Manifest' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }
    put:
      operationId: updateManifest
      summary: Edit a manifest; origin and mode only while it is empty
      tags: [Manifests]
      x-roles: [staff, admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ManifestInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Manifest' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }
    delete:
      operationId: deleteManifest
      summary: Delete an empty manifest
      tags: [Manifests]
      x-roles: [staff, admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: Done. }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /manifests/{id}/packages:
    post:
      operationId: addManifestPackages
      summary: Add packages before departure
      tags: [Manifests]
      x-roles: [staff, admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ManifestPackagesInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BatchResult' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /manifests/{id}/packages/{packageId}:
    delete:
      operationId: removeManifestPackage
      summary: Remove a package that has not left the warehouse
      tags: [Manifests]
      x-roles: [staff, admin]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: packageId
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '204': { description: Done. }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /manifests/{id}/export:
    get:
      operationId: exportManifest
      summary: Download the list for the customs broker
      tags: [Manifests]
      x-roles: [staff, admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: Success.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              { schema: { type: string, format: binary } }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /addresses:
    get:
      operationId: listAddresses
      summary: List saved addresses
      tags: [Delivery]
      x-roles: [customer]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AddressList' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }
    post:
      operationId: createAddress
      summary: Save an address, up to 100
      tags: [Delivery]
      x-roles: [customer]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AddressInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Address' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /addresses/{id}:
    put:
      operationId: updateAddress
      summary: Edit a saved address
      tags: [Delivery]
      x-roles: [customer]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AddressInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Address' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }
    delete:
      operationId: deleteAddress
      summary: Delete a saved address
      tags: [Delivery]
      x-roles: [customer]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: Done. }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /delivery-fees:
    get:
      operationId: listDeliveryFees
      summary: List the fee of each of the 14 parishes
      tags: [Delivery]
      x-roles: [customer, staff, admin]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeliveryFeeList' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }
    put:
      operationId: saveDeliveryFees
      summary: Set the fees of the listed parishes
      tags: [Delivery]
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeliveryFeesInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeliveryFeeList' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /closure-dates:
    get:
      operationId: listClosureDates
      summary: List closure dates from today on
      tags: [Delivery]
      x-roles: [admin]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClosureDateList' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }
    post:
      operationId: saveClosureDate
      summary: Close a date to new bookings
      tags: [Delivery]
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClosureDate' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClosureDate' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /closure-dates/{date}:
    delete:
      operationId: deleteClosureDate
      summary: Reopen a date
      tags: [Delivery]
      x-roles: [admin]
      parameters:
        - name: date
          in: path
          required: true
          schema: { type: string, format: date }
      responses:
        '204': { description: Done. }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /delivery-options:
    get:
      operationId: getDeliveryOptions
      summary: Get the fee and the bookable dates
      tags: [Delivery]
      x-roles: [customer]
      parameters:
        - name: addressId
          in: query
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeliveryOptions' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /delivery-requests:
    get:
      operationId: listDeliveryRequests
      summary: List delivery requests
      description: '`upcoming` is soonest first; otherwise the latest slot is first.'
      tags: [Delivery]
      x-roles: [customer, staff, admin]
      parameters:
        - name: period
          in: query
          schema: { type: string, enum: [upcoming, past] }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeliveryRequestList' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }
    post:
      operationId: bookDelivery
      summary: Book a delivery
      tags: [Delivery]
      x-roles: [customer]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookingInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeliveryRequest' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /delivery-requests/{id}:
    get:
      operationId: getDeliveryRequest
      summary: Get a delivery request
      tags: [Delivery]
      x-roles: [customer, staff, admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeliveryRequest' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /delivery-requests/{id}/actions:
    post:
      operationId: applyDeliveryAction
      summary: Apply one of the allowed actions
      description: A customer can only cancel.
      tags: [Delivery]
      x-roles: [customer, staff, admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeliveryActionInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeliveryRequest' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /delivery-requests/{id}/photo:
    post:
      operationId: uploadDeliveryPhoto
      summary: Upload the proof of delivery
      tags: [Delivery]
      x-roles: [staff, admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeliveryRequest' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '415': { $ref: '#/components/responses/UnsupportedFileType' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }
    get:
      operationId: downloadDeliveryPhoto
      summary: Download the proof of delivery
      tags: [Delivery]
      x-roles: [customer, staff, admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: Success.
          content:
            image/jpeg: { schema: { type: string, format: binary } }
            image/png: { schema: { type: string, format: binary } }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /delivery-board:
    get:
      operationId: getDeliveryBoard
      summary: List requests by date, window and parish
      tags: [Delivery]
      x-roles: [staff, admin]
      parameters:
        - name: view
          in: query
          description: Default `today`.
          schema: { type: string, enum: [overdue, today, upcoming] }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeliveryBoard' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /support-threads:
    get:
      operationId: listSupportThreads
      summary: List threads, unread first
      tags: [Support]
      x-roles: [staff, admin]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SupportThreadList' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /support-threads/{id}:
    get:
      operationId: getSupportThread
      summary: Get a customer's thread; its id is their user id
      tags: [Support]
      x-roles: [customer, staff, admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SupportThread' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /support-threads/{id}/read:
    post:
      operationId: markSupportThreadRead
      summary: Clear the unread count of the caller's side
      tags: [Support]
      x-roles: [customer, staff, admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: Done. }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /support-threads/{id}/messages:
    get:
      operationId: listMessages
      summary: List messages, newest first
      tags: [Support]
      x-roles: [customer, staff, admin]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessageList' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '404': { $ref: '#/components/responses/NotFound' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }
    post:
      operationId: sendMessage
      summary: Send text, a file or both
      tags: [Support]
      x-roles: [customer, staff, admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required: [clientId]
              properties:
                clientId:
                  type: string
                  format: uuid
                  description: Generated by the client. Repeating it returns the same message.
                text: { type: string, maxLength: 4000 }
                packageId: { type: string, format: uuid }
                file: { type: string, format: binary }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '404': { $ref: '#/components/responses/NotFound' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '415': { $ref: '#/components/responses/UnsupportedFileType' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /messages/{id}/attachment:
    get:
      operationId: downloadAttachment
      summary: Download an attachment
      tags: [Support]
      x-roles: [customer, staff, admin]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: Success.
          content:
            image/jpeg: { schema: { type: string, format: binary } }
            image/png: { schema: { type: string, format: binary } }
            application/pdf: { schema: { type: string, format: binary } }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /notifications:
    get:
      operationId: listNotifications
      summary: List notifications, newest first
      tags: [Notifications]
      x-roles: [customer]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationList' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark notifications as read
      tags: [Notifications]
      x-roles: [customer]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationReadInput' }
      responses:
        '204': { description: Done. }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/InvalidFields' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerFailure' }

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 500 }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 100, default: 20 }
  responses:
    Malformed:
      description: The request is malformed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Unauthenticated:
      description: There is no valid session, or the credentials are wrong.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Forbidden:
      description: The role may not do this, or the current password is wrong.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    NotFound:
      description: The record is absent or another customer's.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Conflict:
      description: The request conflicts with the current state.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    TooLarge:
      description: The body is too large.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    UnsupportedFileType:
      description: The file type is not accepted.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    InvalidFields:
      description: A field is invalid; see `fields`.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    RateLimited:
      description: Too many requests.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    ServerFailure:
      description: 503 while the database is unreachable; otherwise 500.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string, description: Written for the user. }
        fields:
          type: object
          description: A message for each invalid field.
          additionalProperties: { type: string }
        details:
          type: object
          additionalProperties: false
          properties:
            packageId:
              type: string
              format: uuid
              description: With `duplicate_pre_alert` and `already_received`.
            feeJmd: { type: integer, description: With `fee_changed`. }
            packages:
              type: array
              items: { $ref: '#/components/schemas/PackageReference' }
              description: With `deletion_blocked`.
    Role: { type: string, enum: [customer, staff, admin] }
    AccountType: { type: string, enum: [individual, business] }
    Parish:
      type: string
      enum:
        [
          Kingston,
          St. Andrew,
          St. Thomas,
          Portland,
          St. Mary,
          St. Ann,
          Trelawny,
          St. James,
          Hanover,
          Westmoreland,
          St. Elizabeth,
          Manchester,
          Clarendon,
          St. Catherine,
        ]
    Origin: { type: string, enum: [USA, CN] }
    Mode: { type: string, enum: [air, sea] }
    RateMode: { type: string, enum: [air_usa, sea_usa, china] }
    PackageStatus:
      type: string
      enum:
        [
          prealerted,
          received_warehouse,
          in_transit,
          arrived_jamaica,
          customs,
          ready_for_pickup,
          out_for_delivery,
          delivered,
          on_hold,
          exception,
        ]
    InvoiceStatus: { type: string, enum: [missing, submitted, approved, rejected] }
    DeliveryStatus:
      type: string
      enum: [requested, scheduled, out_for_delivery, delivered, failed, cancelled]
    SlotWindow: { type: string, enum: [am, pm] }
    DeliveryAction:
      type: string
      enum: [confirm, dispatch, deliver, fail, return, cancel]
      description: '`return` is "Back at branch" after a failed attempt.'
    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [ok] }
    LiveUpdate:
      type: object
      description: A message on the socket.
      additionalProperties: false
      required: [resource, id]
      properties:
        resource:
          type: string
          enum:
            [package, notification, deliveryRequest, supportThread, manifest, user, deletionRequest]
        id:
          type: string
          format: uuid
          nullable: true
          description: Null when several records changed.
    User:
      type: object
      additionalProperties: false
      required:
        [
          id,
          email,
          role,
          accountNumber,
          fullName,
          phone,
          accountType,
          companyName,
          parish,
          defaultBranchId,
          trn,
          statusPushEnabled,
          supportPushEnabled,
          active,
          deletionRequestedAt,
          deletionDueDate,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        accountNumber:
          type: string
          nullable: true
          description: Null for staff and admins.
        fullName: { type: string }
        phone: { type: string, description: E.164. }
        accountType: { $ref: '#/components/schemas/AccountType' }
        companyName: { type: string }
        parish: { type: string }
        defaultBranchId: { type: string, format: uuid, nullable: true }
        trn: { type: string }
        statusPushEnabled: { type: boolean }
        supportPushEnabled: { type: boolean }
        active: { type: boolean }
        deletionRequestedAt: { type: string, format: date-time, nullable: true }
        deletionDueDate: { type: string, format: date, nullable: true }
        createdAt: { type: string, format: date-time }
    UserList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/User' } }
        nextCursor: { type: string, nullable: true }
    Session:
      type: object
      additionalProperties: false
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    RegistrationInput:
      type: object
      additionalProperties: false
      required: [fullName, email, password, phone, parish, defaultBranchId, accountType]
      properties:
        fullName: { type: string, maxLength: 100 }
        email: { type: string, maxLength: 254 }
        password:
          type: string
          minLength: 8
          maxLength: 72
          description: 8 characters to 72 bytes.
        phone: { type: string, maxLength: 40 }
        parish: { $ref: '#/components/schemas/Parish' }
        defaultBranchId: { type: string, format: uuid }
        accountType: { $ref: '#/components/schemas/AccountType' }
        companyName: { type: string, maxLength: 100, description: Required for a business. }
    LoginInput:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { type: string, maxLength: 254 }
        password: { type: string, maxLength: 1000 }
    ResetRequestInput:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
    PasswordResetInput:
      type: object
      additionalProperties: false
      required: [email, code, password]
      properties:
        email: { type: string, maxLength: 254 }
        code: { type: string, maxLength: 20 }
        password:
          type: string
          minLength: 8
          maxLength: 72
          description: 8 characters to 72 bytes.
    ProfileInput:
      type: object
      additionalProperties: false
      properties:
        fullName: { type: string, maxLength: 100 }
        email: { type: string, maxLength: 254 }
        currentPassword:
          type: string
          maxLength: 1000
          description: Required when `email` changes.
        phone: { type: string, maxLength: 40 }
        parish: { $ref: '#/components/schemas/Parish' }
        defaultBranchId: { type: string, format: uuid }
        accountType: { $ref: '#/components/schemas/AccountType' }
        companyName: { type: string, maxLength: 100 }
        trn:
          type: string
          maxLength: 20
          description: Nine digits, or empty to remove.
        statusPushEnabled: { type: boolean }
        supportPushEnabled: { type: boolean }
    PasswordChangeInput:
      type: object
      additionalProperties: false
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, maxLength: 1000 }
        newPassword:
          type: string
          minLength: 8
          maxLength: 72
          description: 8 characters to 72 bytes.
    PushTokenInput:
      type: object
      additionalProperties: false
      required: [token]
      properties:
        token: { type: string, maxLength: 500 }
    Customer:
      type: object
      description: The owner of a package, delivery request or support thread.
      additionalProperties: false
      required: [id, accountNumber, fullName, companyName, accountType, phone]
      properties:
        id: { type: string, format: uuid }
        accountNumber: { type: string }
        fullName: { type: string }
        companyName: { type: string }
        accountType: { $ref: '#/components/schemas/AccountType' }
        phone: { type: string }
    StaffInput:
      type: object
      additionalProperties: false
      required: [fullName, email, password, role]
      properties:
        fullName: { type: string, maxLength: 100 }
        email: { type: string, maxLength: 254 }
        password:
          type: string
          minLength: 8
          maxLength: 72
          description: 8 characters to 72 bytes.
        role: { type: string, enum: [staff, admin] }
    StaffAccessInput:
      type: object
      additionalProperties: false
      properties:
        role: { type: string, enum: [staff, admin] }
        active: { type: boolean }
    DeletionRequest:
      type: object
      additionalProperties: false
      required:
        [
          userId,
          accountNumber,
          fullName,
          email,
          requestedAt,
          dueDate,
          isOverdue,
          blockingPackageCount,
        ]
      properties:
        userId: { type: string, format: uuid }
        accountNumber: { type: string }
        fullName: { type: string }
        email: { type: string }
        requestedAt: { type: string, format: date-time }
        dueDate: { type: string, format: date }
        isOverdue: { type: boolean }
        blockingPackageCount: { type: integer }
    DeletionRequestList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DeletionRequest' } }
        nextCursor: { type: string, nullable: true }
    Branch:
      type: object
      additionalProperties: false
      required: [id, name, parish, hours, contactLabel, active]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        parish: { $ref: '#/components/schemas/Parish' }
        hours: { type: string }
        contactLabel: { type: string }
        active: { type: boolean }
    BranchList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Branch' } }
        nextCursor: { type: string, nullable: true }
    BranchInput:
      type: object
      additionalProperties: false
      required: [name, parish, hours, contactLabel, active]
      properties:
        name: { type: string, maxLength: 100 }
        parish: { $ref: '#/components/schemas/Parish' }
        hours: { type: string, maxLength: 200 }
        contactLabel: { type: string, maxLength: 200 }
        active: { type: boolean }
        replacementBranchId:
          type: string
          format: uuid
          description: Required to deactivate a branch that has customers or waiting packages.
    WarehouseAddress:
      type: object
      additionalProperties: false
      required: [id, origin, mode, lines, labels, notes]
      properties:
        id: { type: string, enum: [usa-air, usa-sea, china] }
        origin: { $ref: '#/components/schemas/Origin' }
        mode: { $ref: '#/components/schemas/Mode' }
        lines: { type: array, items: { type: string } }
        labels:
          type: array
          items: { type: string }
          description:
            The checkout field that the line of the same index belongs in; may be shorter than
            `lines`.
        notes: { type: string }
    WarehouseAddressList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/WarehouseAddress' } }
        nextCursor: { type: string, nullable: true }
    WarehouseAddressInput:
      type: object
      additionalProperties: false
      required: [lines]
      properties:
        lines:
          type: array
          maxItems: 10
          items: { type: string, maxLength: 200 }
          description: One line must contain `{ACCOUNT}`. `{NAME}` is optional.
        labels: { type: array, maxItems: 10, items: { type: string, maxLength: 50 } }
        notes: { type: string, maxLength: 1000 }
    Certificate:
      type: object
      additionalProperties: false
      required: [id, fileUrl, sizeBytes, validUntil, isExpired, uploadedAt]
      properties:
        id: { type: string, format: uuid }
        fileUrl: { type: string }
        sizeBytes: { type: integer }
        validUntil: { type: string, format: date }
        isExpired: { type: boolean }
        uploadedAt: { type: string, format: date-time }
    SetupStatus:
      type: object
      additionalProperties: false
      required: [hasBranch, hasWarehouseAddresses, hasRateCards, hasDeliveryFees, hasCertificate]
      properties:
        hasBranch: { type: boolean }
        hasWarehouseAddresses: { type: boolean }
        hasRateCards: { type: boolean }
        hasDeliveryFees: { type: boolean }
        hasCertificate: { type: boolean }
    RateCard:
      type: object
      additionalProperties: false
      required:
        [
          id,
          mode,
          basis,
          firstUnitJmd,
          additionalUnitJmd,
          minChargeJmd,
          handlingJmd,
          dutyRatePct,
          usdToJmd,
          dutyFreeLimitUsd,
          effectiveFrom,
        ]
      properties:
        id: { type: string, format: uuid }
        mode: { $ref: '#/components/schemas/RateMode' }
        basis: { type: string, enum: [per_lb, per_cuft] }
        firstUnitJmd: { type: number }
        additionalUnitJmd: { type: number }
        minChargeJmd: { type: number }
        handlingJmd: { type: number }
        dutyRatePct: { type: number }
        usdToJmd: { type: number }
        dutyFreeLimitUsd: { type: number }
        effectiveFrom: { type: string, format: date }
    RateCardList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RateCard' } }
        nextCursor: { type: string, nullable: true }
    RateCardInput:
      type: object
      additionalProperties: false
      required:
        [
          mode,
          firstUnitJmd,
          additionalUnitJmd,
          minChargeJmd,
          handlingJmd,
          dutyRatePct,
          usdToJmd,
          effectiveFrom,
        ]
      properties:
        mode: { $ref: '#/components/schemas/RateMode' }
        basis:
          type: string
          enum: [per_lb, per_cuft]
          description: Follows from `mode`; another value is refused.
        firstUnitJmd: { type: number, minimum: 0, maximum: 10000000 }
        additionalUnitJmd: { type: number, minimum: 0, maximum: 10000000 }
        minChargeJmd: { type: number, minimum: 0, maximum: 10000000 }
        handlingJmd: { type: number, minimum: 0, maximum: 10000000 }
        dutyRatePct: { type: number, minimum: 0, maximum: 1000 }
        usdToJmd: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 10000 }
        dutyFreeLimitUsd: { type: number, minimum: 0, maximum: 100000 }
        effectiveFrom: { type: string, format: date }
    Estimate:
      type: object
      additionalProperties: false
      required:
        [
          freightJmd,
          handlingJmd,
          dutyJmd,
          totalJmd,
          basis,
          quantity,
          billedUnits,
          dutyStatus,
          valueUsd,
          dutyRatePct,
          usdToJmd,
          dutyFreeLimitUsd,
        ]
      properties:
        freightJmd: { type: integer }
        handlingJmd: { type: integer }
        dutyJmd: { type: integer }
        totalJmd: { type: integer }
        basis: { type: string, enum: [per_lb, per_cuft] }
        quantity: { type: number, description: 'Pounds or cubic feet, before rounding.' }
        billedUnits: { type: number }
        dutyStatus: { type: string, enum: [charged, duty_free, not_included] }
        valueUsd: { type: number, nullable: true }
        dutyRatePct: { type: number }
        usdToJmd: { type: number }
        dutyFreeLimitUsd: { type: number }
    StatusEvent:
      type: object
      additionalProperties: false
      required: [id, packageId, status, note, location, at]
      properties:
        id: { type: string, format: uuid }
        packageId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/PackageStatus' }
        note: { type: string }
        location: { type: string }
        at: { type: string, format: date-time }
        byStaffId: { type: string, format: uuid, description: Staff only. }
        staffName: { type: string, description: Staff only. }
    PackageDocument:
      type: object
      description: An invoice or a commercial document.
      additionalProperties: false
      required: [id, packageId, kind, name, fileUrl, mimeType, sizeBytes, uploadedAt]
      properties:
        id: { type: string, format: uuid }
        packageId: { type: string, format: uuid }
        kind: { type: string, enum: [invoice, commercial] }
        name: { type: string }
        fileUrl: { type: string }
        mimeType: { type: string }
        sizeBytes: { type: integer }
        uploadedAt: { type: string, format: date-time }
    PackageReference:
      type: object
      additionalProperties: false
      required: [id, trackingNumber, description, origin, mode, status, weightLb]
      properties:
        id: { type: string, format: uuid }
        trackingNumber: { type: string }
        description: { type: string }
        origin: { $ref: '#/components/schemas/Origin' }
        mode: { $ref: '#/components/schemas/Mode' }
        status: { $ref: '#/components/schemas/PackageStatus' }
        weightLb: { type: number, nullable: true }
    Package:
      type: object
      additionalProperties: false
      required:
        [
          id,
          userId,
          accountNumber,
          trackingNumber,
          courier,
          store,
          description,
          note,
          tags,
          pinnedOrder,
          origin,
          mode,
          weightLb,
          lengthIn,
          widthIn,
          heightIn,
          cubicFt,
          declaredValueUsd,
          status,
          mainStatus,
          closedAt,
          invoiceStatus,
          invoiceRejectReason,
          needsInvoice,
          acceptsUploads,
          invoice,
          documents,
          photoUrl,
          matchedByPreAlert,
          estimatedChargeJmd,
          estimate,
          readyWindow,
          branchId,
          branch,
          delivery,
          isBookable,
          recipientName,
          manifestId,
          events,
          customer,
          receivedAt,
          createdAt,
          updatedAt,
          expectedArrivalDate,
        ]
      properties:
        id: { type: string, format: uuid }
        userId:
          type: string
          format: uuid
          nullable: true
          description: Null while unmatched.
        accountNumber:
          type: string
          description: The owner's, or what the label of an unmatched package said.
        trackingNumber: { type: string }
        courier: { type: string }
        store: { type: string }
        description: { type: string }
        note: { type: string }
        tags: { type: array, items: { type: string } }
        pinnedOrder: { type: integer, nullable: true }
        origin: { $ref: '#/components/schemas/Origin' }
        mode: { $ref: '#/components/schemas/Mode' }
        weightLb: { type: number, nullable: true }
        lengthIn: { type: number, nullable: true }
        widthIn: { type: number, nullable: true }
        heightIn: { type: number, nullable: true }
        cubicFt: { type: number, nullable: true }
        declaredValueUsd: { type: number, nullable: true }
        status: { $ref: '#/components/schemas/PackageStatus' }
        mainStatus:
          allOf: [{ $ref: '#/components/schemas/PackageStatus' }]
          description: The last status that was not `on_hold` or `exception`.
        closedAt: { type: string, format: date-time, nullable: true }
        invoiceStatus: { $ref: '#/components/schemas/InvoiceStatus' }
        invoiceRejectReason: { type: string }
        needsInvoice: { type: boolean }
        acceptsUploads: { type: boolean }
        invoice:
          allOf: [{ $ref: '#/components/schemas/PackageDocument' }]
          nullable: true
        documents: { type: array, items: { $ref: '#/components/schemas/PackageDocument' } }
        photoUrl: { type: string, nullable: true }
        matchedByPreAlert:
          type: boolean
          description: Only a pre-alert, not the label, identified the owner.
        estimatedChargeJmd: { type: integer, nullable: true }
        estimate: { allOf: [{ $ref: '#/components/schemas/Estimate' }], nullable: true }
        readyWindow:
          type: object
          additionalProperties: false
          required: [from, to]
          properties:
            from: { type: string, format: date }
            to: { type: string, format: date }
          nullable: true
          description: The estimated ready dates of an air package that has cleared customs.
        branchId: { type: string, format: uuid, nullable: true }
        branch: { allOf: [{ $ref: '#/components/schemas/Branch' }], nullable: true }
        delivery:
          type: object
          additionalProperties: false
          required: [id, status, slotDate, slotWindow, addressLabel, active]
          properties:
            id: { type: string, format: uuid }
            status: { $ref: '#/components/schemas/DeliveryStatus' }
            slotDate: { type: string, format: date }
            slotWindow: { $ref: '#/components/schemas/SlotWindow' }
            addressLabel: { type: string }
            active: { type: boolean }
          nullable: true
          description: The latest delivery request that was not cancelled.
        isBookable: { type: boolean }
        recipientName: { type: string }
        manifestId: { type: string, format: uuid, nullable: true }
        events:
          type: array
          items: { $ref: '#/components/schemas/StatusEvent' }
          description: Oldest first.
        customer: { allOf: [{ $ref: '#/components/schemas/Customer' }], nullable: true }
        manifestReference: { type: string, description: Staff only. }
        suggestedOwners:
          type: array
          items: { $ref: '#/components/schemas/Customer' }
          description: Staff only, for an unmatched package.
        receivedAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        expectedArrivalDate:
          type: string
          format: date
          nullable: true
          description: Its manifest's, until the package arrives in Jamaica.
    PackageList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Package' } }
        nextCursor: { type: string, nullable: true }
    StatusGroupCounts:
      type: object
      additionalProperties: false
      required: [inTransit, ready, delivered, all]
      properties:
        inTransit: { type: integer }
        ready: { type: integer }
        delivered: { type: integer }
        all: { type: integer }
    PackageSummary:
      type: object
      additionalProperties: false
      required: [counts, tags]
      properties:
        counts: { $ref: '#/components/schemas/StatusGroupCounts' }
        tags:
          type: array
          items: { type: string }
          description: Every tag of the customer, whatever the filter.
    Home:
      type: object
      additionalProperties: false
      required:
        [
          counts,
          invoiceNeededCount,
          invoiceNeededPackageId,
          bookableCount,
          unreadNotificationCount,
          unreadMessageCount,
          latestEvents,
        ]
      properties:
        counts: { $ref: '#/components/schemas/StatusGroupCounts' }
        invoiceNeededCount: { type: integer }
        invoiceNeededPackageId:
          type: string
          format: uuid
          nullable: true
          description: The oldest package that needs an invoice.
        bookableCount: { type: integer }
        unreadNotificationCount: { type: integer }
        unreadMessageCount: { type: integer }
        latestEvents:
          type: array
          items:
            type: object
            additionalProperties: false
            required:
              [id, packageId, status, location, at, trackingNumber, description, origin, mode]
            properties:
              id: { type: string, format: uuid }
              packageId: { type: string, format: uuid }
              status: { $ref: '#/components/schemas/PackageStatus' }
              location: { type: string }
              at: { type: string, format: date-time }
              trackingNumber: { type: string }
              description: { type: string }
              origin: { $ref: '#/components/schemas/Origin' }
              mode: { $ref: '#/components/schemas/Mode' }
    Today:
      type: object
      additionalProperties: false
      required:
        [
          date,
          receivedTodayCount,
          invoiceReviewCount,
          oldestInvoiceAt,
          unmatchedCount,
          unmatchedWithSuggestionCount,
          heldCount,
          deliveryCount,
          deliveryOutCount,
          deliveryDoneCount,
          deliveryOverdueCount,
          unreadMessageCount,
          oldestUnreadMessageAt,
          deletionRequestCount,
        ]
      properties:
        date: { type: string, format: date }
        receivedTodayCount: { type: integer }
        invoiceReviewCount: { type: integer }
        oldestInvoiceAt: { type: string, format: date-time, nullable: true }
        unmatchedCount: { type: integer }
        unmatchedWithSuggestionCount: { type: integer }
        heldCount:
          type: integer
          description: Open packages in `on_hold` or `exception`.
        deliveryCount: { type: integer }
        deliveryOutCount: { type: integer }
        deliveryDoneCount: { type: integer }
        deliveryOverdueCount: { type: integer }
        unreadMessageCount: { type: integer }
        oldestUnreadMessageAt: { type: string, format: date-time, nullable: true }
        deletionRequestCount: { type: integer }
    PackageAnnotationInput:
      type: object
      additionalProperties: false
      properties:
        tags: { type: array, maxItems: 20, items: { type: string, maxLength: 40 } }
        note: { type: string, maxLength: 2000 }
    PinnedOrderInput:
      type: object
      additionalProperties: false
      required: [packageIds]
      properties:
        packageIds:
          type: array
          maxItems: 100
          items: { type: string, format: uuid }
          description: Pinned packages in their new order. Those left out keep their positions.
    PreAlertInput:
      type: object
      additionalProperties: false
      required: [trackingNumber, store, description, declaredValueUsd, origin]
      properties:
        trackingNumber: { type: string, maxLength: 100 }
        store: { type: string, maxLength: 100 }
        description: { type: string, maxLength: 500 }
        declaredValueUsd: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 10000000 }
        origin: { $ref: '#/components/schemas/Origin' }
        mode:
          allOf: [{ $ref: '#/components/schemas/Mode' }]
          description: Default `air`.
    ReceiptInput:
      type: object
      description: Sea freight requires the three dimensions.
      additionalProperties: false
      required: [trackingNumber, weightLb, origin, mode]
      properties:
        trackingNumber: { type: string, maxLength: 100 }
        accountNumber: { type: string, maxLength: 40 }
        weightLb: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 100000 }
        lengthIn: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 1000 }
        widthIn: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 1000 }
        heightIn: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 1000 }
        origin: { $ref: '#/components/schemas/Origin' }
        mode: { $ref: '#/components/schemas/Mode' }
        additionalBoxId:
          type: string
          format: uuid
          description:
            A client-generated id that confirms another box of a received number. Repeating it
            returns the same package.
    ReceiptLookup:
      type: object
      additionalProperties: false
      required: [trackingNumber, courier, customer, preAlerts, receivedPackages]
      properties:
        trackingNumber: { type: string, description: Normalized. }
        courier: { type: string }
        customer:
          allOf: [{ $ref: '#/components/schemas/Customer' }]
          nullable: true
          description: The owner of `accountNumber`.
        preAlerts: { type: array, items: { $ref: '#/components/schemas/Package' } }
        receivedPackages:
          type: array
          items: { $ref: '#/components/schemas/Package' }
          description: Undelivered packages already received under the number.
    CorrectionInput:
      type: object
      additionalProperties: false
      properties:
        userId:
          type: string
          format: uuid
          description: The new owner; this also assigns an unmatched package.
        trackingNumber: { type: string, maxLength: 100 }
        weightLb: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 100000 }
        lengthIn: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 1000 }
        widthIn: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 1000 }
        heightIn: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 1000 }
        origin: { $ref: '#/components/schemas/Origin' }
        mode: { $ref: '#/components/schemas/Mode' }
    Correction:
      type: object
      additionalProperties: false
      required: [id, field, oldValue, newValue, staffName, at]
      properties:
        id: { type: string, format: uuid }
        field:
          type: string
          enum: [accountNumber, trackingNumber, weightLb, lengthIn, widthIn, heightIn, origin, mode]
        oldValue: { type: string }
        newValue: { type: string }
        staffName: { type: string }
        at: { type: string, format: date-time }
    CorrectionList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Correction' } }
        nextCursor: { type: string, nullable: true }
    ClosingInput:
      type: object
      additionalProperties: false
      required: [note]
      properties:
        note: { type: string, maxLength: 1000 }
    PackageSelection:
      type: object
      description: Exactly one of `packageIds` and `manifestId`.
      additionalProperties: false
      properties:
        packageIds: { type: array, maxItems: 5000, items: { type: string, format: uuid } }
        manifestId: { type: string, format: uuid }
    BatchStatusInput:
      type: object
      description: Exactly one of `packageIds` and `manifestId`. A branch pickup is a batch to `delivered`.
      additionalProperties: false
      required: [status]
      properties:
        packageIds: { type: array, maxItems: 5000, items: { type: string, format: uuid } }
        manifestId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/PackageStatus' }
        note:
          type: string
          maxLength: 1000
          description: Visible to the customer.
        location:
          type: string
          maxLength: 100
          description: 'Default: the origin, Jamaica or the branch, by status.'
        recipientName: { type: string, maxLength: 100 }
    BatchResult:
      type: object
      description: A package that needed no change is in neither list.
      additionalProperties: false
      required: [updatedIds, failures]
      properties:
        updatedIds: { type: array, items: { type: string, format: uuid } }
        failures:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [packageId, trackingNumber, code, message]
            properties:
              packageId: { type: string, format: uuid }
              trackingNumber: { type: string }
              code: { type: string }
              message: { type: string }
    StatusOptions:
      type: object
      additionalProperties: false
      required: [packageCount, options]
      properties:
        packageCount: { type: integer }
        options:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [status, eligibleCount, invoiceHoldCount, requiresNote, requiresRecipientName]
            properties:
              status: { $ref: '#/components/schemas/PackageStatus' }
              eligibleCount: { type: integer, description: Packages that would move. }
              invoiceHoldCount:
                { type: integer, description: Packages that only their invoice stops. }
              requiresNote: { type: boolean }
              requiresRecipientName: { type: boolean }
    ReviewInput:
      type: object
      additionalProperties: false
      required: [decision]
      properties:
        decision: { type: string, enum: [approved, rejected] }
        reason:
          type: string
          maxLength: 500
          description: Required for a rejection.
        declaredValueUsd:
          type: number
          minimum: 0
          exclusiveMinimum: true
          maximum: 10000000
          description: Corrects the value on approval.
    Manifest:
      type: object
      additionalProperties: false
      required:
        [
          id,
          reference,
          origin,
          mode,
          departureDate,
          expectedArrivalDate,
          status,
          hasDeparted,
          packageCount,
          unapprovedInvoiceCount,
          totalWeightLb,
          totalCubicFt,
          totalValueUsd,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        reference: { type: string }
        origin: { $ref: '#/components/schemas/Origin' }
        mode: { $ref: '#/components/schemas/Mode' }
        departureDate: { type: string, format: date }
        expectedArrivalDate: { type: string, format: date }
        status:
          allOf: [{ $ref: '#/components/schemas/PackageStatus' }]
          description: The most common main status of its packages that are not held.
        hasDeparted: { type: boolean }
        packageCount: { type: integer }
        unapprovedInvoiceCount: { type: integer }
        totalWeightLb: { type: number }
        totalCubicFt: { type: number }
        totalValueUsd: { type: number }
        waitingPackageCount:
          type: integer
          description: Packages of this origin and mode on no manifest. Only from `getManifest`.
        createdAt: { type: string, format: date-time }
    ManifestList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Manifest' } }
        nextCursor: { type: string, nullable: true }
    ManifestInput:
      type: object
      additionalProperties: false
      required: [reference, origin, mode, departureDate, expectedArrivalDate]
      properties:
        reference: { type: string, maxLength: 60 }
        origin: { $ref: '#/components/schemas/Origin' }
        mode: { $ref: '#/components/schemas/Mode' }
        departureDate: { type: string, format: date }
        expectedArrivalDate: { type: string, format: date }
    ManifestPackagesInput:
      type: object
      description: One of the three.
      additionalProperties: false
      properties:
        packageIds: { type: array, maxItems: 5000, items: { type: string, format: uuid } }
        trackingNumber: { type: string, maxLength: 100 }
        allWaiting: { type: boolean }
    Address:
      type: object
      additionalProperties: false
      required: [id, label, line1, line2, town, parish, directions, lat, lng]
      properties:
        id: { type: string, format: uuid }
        label: { type: string }
        line1: { type: string }
        line2: { type: string }
        town: { type: string }
        parish: { $ref: '#/components/schemas/Parish' }
        directions: { type: string }
        lat: { type: number, nullable: true }
        lng: { type: number, nullable: true }
    AddressList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Address' } }
        nextCursor: { type: string, nullable: true }
    AddressInput:
      type: object
      additionalProperties: false
      required: [label, line1, town, parish]
      properties:
        label: { type: string, maxLength: 60 }
        line1: { type: string, maxLength: 200 }
        line2: { type: string, maxLength: 200 }
        town: { type: string, maxLength: 100 }
        parish: { $ref: '#/components/schemas/Parish' }
        directions: { type: string, maxLength: 1000 }
        lat: { type: number, minimum: -90, maximum: 90, nullable: true }
        lng: { type: number, minimum: -180, maximum: 180, nullable: true }
    DeliveryFee:
      type: object
      additionalProperties: false
      required: [parish, feeJmd]
      properties:
        parish: { $ref: '#/components/schemas/Parish' }
        feeJmd:
          type: integer
          minimum: 0
          maximum: 1000000
          nullable: true
          description: Null where the company does not deliver.
    DeliveryFeeList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DeliveryFee' } }
        nextCursor: { type: string, nullable: true }
    DeliveryFeesInput:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          maxItems: 14
          items: { $ref: '#/components/schemas/DeliveryFee' }
    ClosureDate:
      type: object
      additionalProperties: false
      required: [date]
      properties:
        date: { type: string, format: date }
        reason: { type: string, maxLength: 200 }
    ClosureDateList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ClosureDate' } }
        nextCursor: { type: string, nullable: true }
    DeliveryOptions:
      type: object
      additionalProperties: false
      required: [feeJmd, bookableDates, cancelDeadlines]
      properties:
        feeJmd:
          type: integer
          nullable: true
          description: Null without `addressId`, or when the parish has no fee.
        bookableDates: { type: array, items: { type: string, format: date } }
        cancelDeadlines:
          type: object
          description: The last day to cancel, by bookable date.
          additionalProperties: { type: string, format: date }
    BookingInput:
      type: object
      additionalProperties: false
      required: [packageIds, addressId, slotDate, slotWindow, feeJmd]
      properties:
        packageIds: { type: array, maxItems: 1000, items: { type: string, format: uuid } }
        addressId: { type: string, format: uuid }
        slotDate: { type: string, format: date }
        slotWindow: { $ref: '#/components/schemas/SlotWindow' }
        feeJmd: { type: integer, description: The fee that the customer was quoted. }
    DeliveryRequest:
      type: object
      additionalProperties: false
      required:
        [
          id,
          userId,
          customer,
          packageIds,
          packages,
          addressId,
          address,
          slotDate,
          slotWindow,
          feeJmd,
          status,
          recipientName,
          reason,
          photoUrl,
          cancelDeadline,
          allowedActions,
          completedAt,
          returnedAt,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        customer: { $ref: '#/components/schemas/Customer' }
        packageIds: { type: array, items: { type: string, format: uuid } }
        packages: { type: array, items: { $ref: '#/components/schemas/PackageReference' } }
        addressId: { type: string, format: uuid, nullable: true }
        address:
          type: object
          additionalProperties: false
          required: [label, line1, line2, town, parish, directions, lat, lng]
          properties:
            label: { type: string }
            line1: { type: string }
            line2: { type: string }
            town: { type: string }
            parish: { $ref: '#/components/schemas/Parish' }
            directions: { type: string }
            lat: { type: number, nullable: true }
            lng: { type: number, nullable: true }
          description: A copy made at booking.
        slotDate: { type: string, format: date }
        slotWindow: { $ref: '#/components/schemas/SlotWindow' }
        feeJmd: { type: integer }
        status: { $ref: '#/components/schemas/DeliveryStatus' }
        recipientName: { type: string }
        reason: { type: string, description: Why it failed or was cancelled. }
        photoUrl: { type: string, nullable: true }
        cancelDeadline:
          type: string
          format: date
          description: The last day on which the customer can cancel.
        allowedActions:
          type: array
          items: { $ref: '#/components/schemas/DeliveryAction' }
          description: For the caller, now.
        completedAt: { type: string, format: date-time, nullable: true }
        returnedAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }
    DeliveryRequestList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DeliveryRequest' } }
        nextCursor: { type: string, nullable: true }
    DeliveryBoard:
      type: object
      additionalProperties: false
      required: [items, nextCursor, counts]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DeliveryRequest' } }
        nextCursor: { type: string, nullable: true }
        counts:
          type: object
          additionalProperties: false
          required: [overdue, today, upcoming]
          properties:
            overdue: { type: integer }
            today: { type: integer }
            upcoming: { type: integer }
    DeliveryActionInput:
      type: object
      additionalProperties: false
      required: [action]
      properties:
        action: { $ref: '#/components/schemas/DeliveryAction' }
        recipientName: { type: string, maxLength: 100, description: Required by `deliver`. }
        reason:
          type: string
          maxLength: 500
          description: Required by `fail`, optional for `cancel`. Visible to the customer.
    SupportThread:
      type: object
      additionalProperties: false
      required:
        [
          id,
          customer,
          lastMessageAt,
          lastMessageText,
          lastMessageFromRole,
          unreadByStaff,
          unreadByUser,
        ]
      properties:
        id: { type: string, format: uuid, description: The customer's user id. }
        customer: { $ref: '#/components/schemas/Customer' }
        lastMessageAt: { type: string, format: date-time, nullable: true }
        lastMessageText:
          type: string
          description: Empty when the last message is only an attachment.
        lastMessageFromRole: { type: string, enum: ['', customer, staff] }
        unreadByStaff: { type: integer }
        unreadByUser: { type: integer }
    SupportThreadList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SupportThread' } }
        nextCursor: { type: string, nullable: true }
    Message:
      type: object
      additionalProperties: false
      required:
        [
          id,
          clientId,
          threadId,
          fromRole,
          senderName,
          text,
          packageId,
          packageLabel,
          attachmentUrl,
          attachmentName,
          attachmentMimeType,
          at,
        ]
      properties:
        id: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        fromRole: { type: string, enum: [customer, staff] }
        senderName: { type: string }
        text: { type: string }
        packageId: { type: string, format: uuid, nullable: true }
        packageLabel: { type: string }
        attachmentUrl: { type: string, nullable: true }
        attachmentName: { type: string }
        attachmentMimeType: { type: string }
        at: { type: string, format: date-time }
    MessageList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string, nullable: true }
    Notification:
      type: object
      additionalProperties: false
      required: [id, kind, title, body, packageId, status, silent, readAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string, enum: [status, support] }
        title: { type: string }
        body: { type: string }
        packageId: { type: string, format: uuid, nullable: true }
        status:
          type: string
          description: The package status that it announces, or empty.
        silent:
          type: boolean
          description: The customer's settings suppress its push.
        readAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }
    NotificationList:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
    NotificationReadInput:
      type: object
      additionalProperties: false
      properties:
        ids:
          type: array
          maxItems: 100
          items: { type: string, format: uuid }
          description: Absent marks all.
