openapi: 3.0.3
info:
  title: Runetally API
  version: 1.0.0
  description: Serves the card catalog and stores feedback. There is no sign-in.
servers:
  - url: /
paths:
  /cards/meta:
    get:
      operationId: getCardDataMeta
      summary: Describes the current catalog.
      responses:
        '200':
          description: The version and size of the catalog.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CardDataMeta'}
        '503': {$ref: '#/components/responses/Unavailable'}
        default: {$ref: '#/components/responses/Failure'}
  /cards:
    get:
      operationId: listCards
      summary: Returns every card.
      parameters:
        - name: If-None-Match
          in: header
          description: The ETag of an earlier response.
          schema: {type: string}
      responses:
        '200':
          description: The whole catalog.
          headers:
            ETag:
              description: The version of this list in double quotes. A CDN may prefix it with `W/`.
              schema: {type: string}
          content:
            application/json:
              schema:
                type: array
                items: {$ref: '#/components/schemas/Card'}
        '304':
          description: The catalog still has the version in If-None-Match.
        '503': {$ref: '#/components/responses/Unavailable'}
        default: {$ref: '#/components/responses/Failure'}
  /feedback:
    post:
      operationId: submitFeedback
      summary: Stores a feedback message. A repeated id changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Feedback'}
      responses:
        '204':
          description: A message with this id is stored.
        '400': {$ref: '#/components/responses/Failure'}
        '413': {$ref: '#/components/responses/Failure'}
        '415': {$ref: '#/components/responses/Failure'}
        '503': {$ref: '#/components/responses/Unavailable'}
        default: {$ref: '#/components/responses/Failure'}
  /health:
    get:
      operationId: getHealth
      summary: Checks the database connection.
      responses:
        '200':
          description: The database answers.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: {type: string, enum: [ok]}
        '503': {$ref: '#/components/responses/Unavailable'}
        default: {$ref: '#/components/responses/Failure'}
components:
  responses:
    Failure:
      description: The request was refused or failed.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
    Unavailable:
      description: The database is down, no catalog is imported, or the rate limit is exceeded.
      headers:
        Retry-After:
          description: Seconds to wait before the next attempt.
          schema: {type: integer}
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
  schemas:
    Card:
      type: object
      required: [id, name, type, colors, rarity, text, setCode, collectorNo, imageUrl, isSignature]
      properties:
        id:
          type: string
          description: The printed code in lower case, with `s` for `*`. Stable across imports.
          example: ogn-007a
        name: {type: string}
        type:
          type: string
          enum: [Legend, Champion, Unit, Spell, Gear, Rune, Battlefield]
        colors:
          type: array
          description: Empty for a colorless card.
          items: {type: string, example: Fury}
        rarity:
          type: string
          enum: [Common, Uncommon, Rare, Epic, Showcase]
        cost: {type: integer, nullable: true, description: The energy cost.}
        text:
          type: string
          description: >-
            Plain text with line breaks. Symbols are `{might}`, `{exhaust}`, `{energy:2}`,
            `{rune:fury}` and `{rune:any}`.
        setCode: {type: string, example: OGN}
        collectorNo: {type: string, description: As printed., example: 007a}
        imageUrl: {type: string, description: An absolute URL.}
        championTag:
          type: string
          nullable: true
          description: Shared by a Legend, its Champions and its Signature cards.
        isSignature: {type: boolean}
        setName: {type: string, nullable: true}
        might: {type: integer, nullable: true}
        power: {type: integer, nullable: true, description: The number of runes in the cost.}
        tags:
          type: array
          items: {type: string}
        artist: {type: string, nullable: true}
        isBanned: {type: boolean}
        copyLimit:
          type: integer
          minimum: 1
          nullable: true
          description: Copies allowed in a deck. Absent means 3; null means any number.
        thumbnailUrl: {type: string, nullable: true, description: A smaller image for lists.}
    CardDataMeta:
      type: object
      required: [version, fetchedAt, cardCount]
      properties:
        version: {type: string, description: A hash of the card list.}
        fetchedAt: {type: string, format: date-time, description: When the list was imported.}
        cardCount: {type: integer, minimum: 0}
    Feedback:
      type: object
      required: [id, category, message, appVersion, createdAt]
      properties:
        id: {type: string, format: uuid}
        category: {type: string, enum: [bug, idea]}
        message:
          type: string
          description: Length counts Unicode code points. NUL and lone surrogates are refused.
          minLength: 10
          maxLength: 2000
        appVersion: {type: string, minLength: 1, maxLength: 100}
        createdAt: {type: string, format: date-time}
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          enum:
            - invalid_request
            - not_found
            - rate_limited
            - catalog_missing
            - database_unavailable
            - internal_error
        message: {type: string, description: Names the cause for a developer.}
