import { Controller, Get, Header, Param, Query } from '@nestjs/common';
import {
  ApiBadRequestResponse,
  ApiNotFoundResponse,
  ApiOkResponse,
  ApiOperation,
  ApiParam,
} from '@nestjs/swagger';
import { errorResponseSchema } from '../http/error-response.schema.js';
import { type OrderQuery, orderQuerySchema } from './order-query.schema.js';
import { type OrderDetail, orderDetailSchema, type OrderPage, orderPageSchema } from './order.schema.js';
import { OrdersService } from './orders.service.js';

/** A phone revalidates every time, so pull to refresh is never answered from its own HTTP cache. */
const CACHE_CONTROL = 'public, max-age=0, s-maxage=30';

@Controller('orders')
export class OrdersController {
  constructor(private readonly ordersService: OrdersService) {}

  @Get()
  @Header('Cache-Control', CACHE_CONTROL)
  @ApiOperation({ summary: 'List all orders, or those changed since the last sync' })
  @ApiOkResponse({ description: 'One page of orders.', standardSchema: orderPageSchema })
  @ApiBadRequestResponse({ description: 'A parameter is invalid.', standardSchema: errorResponseSchema })
  listOrders(@Query({ schema: orderQuerySchema }) query: OrderQuery): Promise<OrderPage> {
    return this.ordersService.listOrders(query);
  }

  @Get(':id')
  @Header('Cache-Control', CACHE_CONTROL)
  @ApiOperation({ summary: 'Get one order with its text and source spans' })
  @ApiParam({ name: 'id', description: 'The document number.' })
  @ApiOkResponse({ description: 'The order.', standardSchema: orderDetailSchema })
  @ApiNotFoundResponse({ description: 'No order has this id.', standardSchema: errorResponseSchema })
  getOrder(@Param('id') id: string): Promise<OrderDetail> {
    return this.ordersService.getOrder(id);
  }
}
