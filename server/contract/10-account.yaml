paths:
  /me:
    get:
      operationId: getCurrentUser
      tags: [Account]
      summary: Get the signed-in user
      security: [{ member: [] }]
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateCurrentUser
      tags: [Account]
      summary: Change the nickname or notification settings, or accept the community rules
      security: [{ member: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserChanges' }
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteCurrentUser
      tags: [Account]
      summary: Delete the account
      description: |
        Ends all sessions and sockets, cancels all alerts, and erases the nickname, the provider id
        and the push tokens at once. A daily job purges the remaining private data.
      security: [{ member: [] }]
      parameters:
        - name: deleteContent
          in: query
          description: Also delete the user's posts, comments and chat messages.
          schema: { type: boolean, default: false }
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    User:
      type: object
      additionalProperties: false
      required:
        [
          id,
          nickname,
          role,
          hasAcceptedRules,
          isSuspended,
          vacancyAlertsOn,
          openingAlertsOn,
          nightAlertsOn,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        nickname: { type: string, nullable: true, description: Null until the user chooses one. }
        role: { type: string, enum: [member, moderator] }
        hasAcceptedRules: { type: boolean }
        isSuspended: { type: boolean }
        vacancyAlertsOn: { type: boolean }
        openingAlertsOn: { type: boolean }
        nightAlertsOn: { type: boolean }
        createdAt: { type: string, format: date-time }

    UserChanges:
      type: object
      additionalProperties: false
      minProperties: 1
      properties:
        nickname: { type: string, minLength: 2, maxLength: 20 }
        hasAcceptedRules: { type: boolean, enum: [true] }
        vacancyAlertsOn: { type: boolean }
        openingAlertsOn: { type: boolean }
        nightAlertsOn: { type: boolean }

    Author:
      type: object
      nullable: true
      description: Null when the account is deleted.
      additionalProperties: false
      required: [id, nickname]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        nickname: { type: string }
