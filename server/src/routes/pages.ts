import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { renderCommunityRulesPage } from '../pages/communityRules';
import { renderPrivacyPage } from '../pages/privacy';

export function registerPageRoutes(router: Router, { config }: Dependencies): void {
  router.get('/privacy', (_request, response) => {
    response.send(renderPrivacyPage(config.mailFrom));
  });

  router.get('/community-rules', (_request, response) => {
    response.send(renderCommunityRulesPage(config.mailFrom));
  });
}
