import {
  Body,
  Controller,
  Delete,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  ServiceUnavailableException,
} from '@nestjs/common';
import {
  ApiBadRequestResponse,
  ApiNoContentResponse,
  ApiOperation,
  ApiServiceUnavailableResponse,
} from '@nestjs/swagger';
import { errorResponseSchema } from '../http/error-response.schema.js';
import { InstallsRepository } from './installs.repository.js';
import { getChannelName } from './push-channel.js';
import {
  type InstallParams,
  installParamsSchema,
  type PushRegistration,
  pushRegistrationSchema,
} from './push-registration.schema.js';
import { PushService } from './push-service.js';

@Controller('push/register')
export class PushController {
  constructor(
    private readonly installs: InstallsRepository,
    private readonly pushService: PushService,
  ) {}

  @Post()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({
    summary: 'Register an install for Breaking alerts',
    description:
      'Idempotent. Replaces the token and topics of the install, and removes any other install with that token.',
  })
  @ApiNoContentResponse({ description: 'The install is registered.' })
  @ApiBadRequestResponse({
    description: 'A field is invalid. The message names it.',
    standardSchema: errorResponseSchema,
  })
  @ApiServiceUnavailableResponse({
    description: 'The server has no credentials for the channel of the token.',
    standardSchema: errorResponseSchema,
  })
  async registerInstall(
    @Body({ schema: pushRegistrationSchema }) registration: PushRegistration,
  ): Promise<void> {
    if (!this.pushService.canSendTo(registration.token)) {
      throw new ServiceUnavailableException(
        `This server has no ${getChannelName(registration.token)} credentials.`,
      );
    }
    await this.installs.saveInstall(registration);
  }

  @Delete(':installId')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Remove an install and its pending alerts', description: 'Idempotent.' })
  @ApiNoContentResponse({ description: 'The install is not registered.' })
  @ApiBadRequestResponse({ description: '`installId` is not a UUID.', standardSchema: errorResponseSchema })
  async unregisterInstall(
    @Param({ schema: installParamsSchema }) { installId }: InstallParams,
  ): Promise<void> {
    await this.installs.deleteInstalls({ installId });
  }
}
