paths:
  /bookmarks:
    get:
      operationId: listBookmarks
      tags: [Bookmarks]
      summary: List all of the member's bookmarks, newest first
      security: [{ member: [] }]
      responses:
        '200':
          description: At most 200 bookmarks. The app stores the whole list, so it has no pages.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Bookmark' } }
        default: { $ref: '#/components/responses/Problem' }

  /campsites/{id}/bookmark:
    put:
      operationId: addBookmark
      tags: [Bookmarks]
      summary: Bookmark a campsite; repeating the request changes nothing
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                createdAt:
                  type: string
                  format: date-time
                  maxLength: 40
                  description: When the member saved it, which lets Undo restore its position. Only a past time is used.
      responses:
        '200':
          description: The bookmark.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Bookmark' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: removeBookmark
      tags: [Bookmarks]
      summary: Remove a bookmark, if it exists
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The campsite is not bookmarked. }
        default: { $ref: '#/components/responses/Problem' }

  /checklists:
    get:
      operationId: listChecklists
      tags: [Checklists]
      summary: List all of the member's checklists with their items
      security: [{ member: [] }]
      responses:
        '200':
          description: At most 30 checklists. The app stores the whole list, so it has no pages.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Checklist' } }
        default: { $ref: '#/components/responses/Problem' }

  /checklists/{id}:
    put:
      operationId: saveChecklist
      tags: [Checklists]
      summary: Create or replace a checklist
      description: |
        The app chooses the id, which is unique per member. The response is `version_conflict`
        when another device has changed or deleted the checklist since `baseVersion`.
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChecklistUpload' }
      responses:
        '204': { description: This version or a later one of the same change is stored. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteChecklist
      tags: [Checklists]
      summary: Delete a checklist, if it exists
      description: |
        The response is `version_conflict` when another device has changed the checklist since
        `baseVersion`.
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: baseVersion
          in: query
          required: true
          schema: { $ref: '#/components/schemas/ChecklistBaseVersion' }
        - name: changeId
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '204': { description: The checklist does not exist. }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Bookmark:
      type: object
      required: [campsite, createdAt]
      properties:
        campsite: { $ref: '#/components/schemas/CampsiteSummary' }
        createdAt: { type: string, format: date-time }

    ChecklistItem:
      type: object
      additionalProperties: false
      required: [id, label, qty, category, checked, order]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        label: { type: string, minLength: 1, maxLength: 60 }
        qty: { type: integer, minimum: 1, maximum: 99 }
        category:
          type: string
          minLength: 1
          maxLength: 20
          description: The key of one of the app's categories, or the member's own name for one.
        checked: { type: boolean }
        order: { type: integer, minimum: 0, maximum: 199 }

    Checklist:
      type: object
      additionalProperties: false
      required: [id, title, order, items, version, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        order: { type: number }
        items: { type: array, items: { $ref: '#/components/schemas/ChecklistItem' } }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }

    ChecklistBaseVersion:
      type: integer
      minimum: 0
      maximum: 2000000000
      description: The stored version on which the edits were made, or 0 for a new checklist.

    ChecklistUpload:
      type: object
      additionalProperties: false
      required: [title, order, items, version, baseVersion, changeId]
      description: '`changeId` is the same for all of the edits that a device made on `baseVersion`.'
      properties:
        title: { type: string, minLength: 1, maxLength: 60 }
        order:
          type: number
          minimum: -1000000000000000
          maximum: 1000000000000000
          description: The sort key among the member's checklists.
        items:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/ChecklistItem' }
        version:
          type: integer
          minimum: 1
          maximum: 2000000000
          description: '`baseVersion` plus the number of edits.'
        baseVersion: { $ref: '#/components/schemas/ChecklistBaseVersion' }
        changeId: { $ref: '#/components/schemas/Id' }
