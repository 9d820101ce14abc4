paths:
  /photos:
    post:
      operationId: uploadPhoto
      tags: [Photos]
      summary: Upload one photo, to be attached by its id
      description: |
        The body is the file itself: JPEG or PNG by content, at most 10 MiB and 60 million pixels.
        An upload that is not attached within 7 days is deleted.
      security: [{ member: [] }]
      requestBody:
        required: true
        content:
          image/jpeg:
            schema: { type: string, format: binary, maxLength: 10485760 }
          image/png:
            schema: { type: string, format: binary, maxLength: 10485760 }
      responses:
        '201':
          description: The stored photo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Problem' }

  /photos/{id}:
    get:
      operationId: getPhotoImage
      tags: [Photos]
      summary: Download a photo, at most 1,600 px wide
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The image, which never changes.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /photos/{id}/thumbnail:
    get:
      operationId: getPhotoThumbnail
      tags: [Photos]
      summary: Download a photo's thumbnail, at most 640 px wide
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The thumbnail, which never changes.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Photo:
      type: object
      additionalProperties: false
      required: [id, url, thumbnailUrl, width, height]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        url: { type: string, description: A path on this server. }
        thumbnailUrl: { type: string, description: A path on this server. }
        width: { type: integer }
        height: { type: integer }
